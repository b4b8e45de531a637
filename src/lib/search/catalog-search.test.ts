import * as fc from 'fast-check';

import { buildCatalogIndex } from '@/lib/catalog/catalog-index';
import type { Artwork, Catalog } from '@/types/catalog';
import { buildCatalog, NOW } from '@tests/fixtures/catalog';
import { buildArtwork, buildEvent } from '@tests/fixtures/records';

import { CatalogSearch, type SearchContext, type SearchGroup } from './catalog-search';
import { MAX_RESULT_COUNT } from './search-index';

function buildContext(overrides: Partial<Catalog> = {}): SearchContext {
  const { artworks, ...core } = buildCatalog(overrides);
  return { catalog: buildCatalogIndex(core), artworks, unlocks: [], nowMs: NOW.getTime() };
}

function searchCatalog(text: string, overrides: Partial<Catalog> = {}): Promise<SearchGroup[]> {
  return new CatalogSearch().search(text, buildContext(overrides));
}

/** Each artwork's id is its index in `fieldsList`. */
async function searchArtworks(text: string, fieldsList: Partial<Artwork>[]): Promise<number[]> {
  const artworks = fieldsList.map((fields, index) =>
    buildArtwork({ id: String(index), title: 'Untitled', body: '', ...fields }),
  );
  const group = (await searchCatalog(text, { artworks })).find(({ kind }) => kind === 'artwork');
  return group?.items.map(({ record }) => Number(record.id)) ?? [];
}

describe('matching', () => {
  test.each<[string, string, Partial<Artwork>]>([
    ['a prefix', 'ligh', { title: 'Lighthouse' }],
    ['one letter', 'z', { title: 'Zebra' }],
    ['a title with other stop words', 'the view of delft', { title: 'A View from Delft' }],
    ['a prefix that is a stop word', 'an', { title: 'Angel' }],
    ['a surname', 'hopper', { artist: 'Edward Hopper' }],
    ['an unaccented query', 'cezanne', { artist: 'Paul Cézanne' }],
    ['an accented query', 'CÉZANNE', { artist: 'Paul Cezanne' }],
    ['a letter without a decomposition', 'hammershoi', { artist: 'Vilhelm Hammershøi' }],
    ['either apostrophe', "o'keeffe", { artist: 'Georgia O’Keeffe' }],
    ['another script', 'Кандин', { artist: 'Василий Кандинский' }],
    ['a missing letter', 'lighthose', { title: 'Lighthouse' }],
    ['a wrong letter', 'lighthoise', { title: 'Lighthouse' }],
    ['swapped letters', 'lighthuose', { title: 'Lighthouse' }],
    ['terms in different fields', 'hopper etching', { artist: 'Hopper', medium: 'Etching' }],
    ['a partial accession number', '1987.1', { accessionNumber: '1987.14.2' }],
    ['an accession number with other punctuation', 'p 1-95', { accessionNumber: 'P.1.95' }],
  ])('finds %s', async (_description, text, fields) => {
    expect(await searchArtworks(text, [{}, fields])).toEqual([1]);
  });

  test.each<[string, string, Partial<Artwork>]>([
    ['the inside of a word', 'us', { title: 'Museum' }],
    ['two typos', 'lihgthoise', { title: 'Lighthouse' }],
    ['only one of two terms', 'red dinosaur', { title: 'Red Sails' }],
    ['a different year', '1925', { year: '1924' }],
    ['punctuation alone', '.*', { title: 'Red Sails' }],
  ])('does not match %s', async (_description, text, fields) => {
    expect(await searchArtworks(text, [fields])).toEqual([]);
  });

  test('tolerates no typo when the query matches as typed', async () => {
    expect(await searchArtworks('monet', [{ artist: 'Manet' }, { artist: 'Monet' }])).toEqual([1]);
  });

  test('omits an ended exhibition and its tour', async () => {
    expect(await searchCatalog('salt and stone')).toEqual([]);
  });

  test('omits an event that is over', async () => {
    const event = buildEvent({ id: 'talk', title: 'Talk', endsAt: '2027-01-11T10:59:00Z' });

    expect(await searchCatalog('talk', { events: [event] })).toEqual([]);
  });

  test('finds any artwork by its own title', async () => {
    const title = fc
      .tuple(fc.string({ unit: 'binary' }), fc.constantFrom('constructor', '__proto__', 'sea'))
      .map((parts) => parts.join(' '));

    await fc.assert(
      fc.asyncProperty(title, async (text) => {
        expect(await searchArtworks(text, [{ title: text }])).toEqual([0]);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('searchCandidates', () => {
  async function listCandidateIds(text: string, context: SearchContext): Promise<string[]> {
    const groups = await new CatalogSearch().searchCandidates(text, context);
    return groups.flatMap(({ items }) => items.map(({ record }) => record.id));
  }

  test.each<[string, Partial<Artwork>]>([
    ['the red sai', { title: 'Red Sails' }],
    ["o'keeffe iris", { title: 'Iris', artist: 'Georgia O’Keeffe' }],
    ['cezanne etching', { artist: 'Paul Cézanne', medium: 'Etching' }],
    ['p 1-95', { accessionNumber: 'P.1.95' }],
  ])('finds "%s" at the end of the collection', async (text, fields) => {
    const template = buildArtwork({ id: '', title: 'Untitled' });
    const artworks = Array.from({ length: 500 }, (_, index) => ({ ...template, id: `${index}` }));
    artworks.push({ ...template, id: 'last', ...fields });

    expect(await listCandidateIds(text, buildContext({ artworks }))).toEqual(['last']);
  });

  test('finds listings', async () => {
    expect(await listCandidateIds('woven', buildContext())).toEqual(['woven']);
  });

  test('omits a locked work', async () => {
    expect(await listCandidateIds('harbourmaster', buildContext())).toEqual([]);
  });
});

describe('ranking', () => {
  test('puts an exact accession number first', async () => {
    const results = await searchArtworks('31.42', [
      { title: '31 42' },
      { accessionNumber: '31.426' },
      { accessionNumber: '31.42' },
    ]);

    expect(results[0]).toBe(2);
  });

  test.each(['title', 'artist'])('puts a match in the %s above body text', async (field) => {
    const fieldsList = [{ body: 'Heron, heron, heron.' }, { [field]: 'Herons of the North' }];

    expect(await searchArtworks('heron', fieldsList)).toEqual([1, 0]);
  });

  test('puts a group with a title match above one with a body match', async () => {
    const event = buildEvent({ id: 'talk', title: 'Talk', description: 'On Red Sails.' });

    const groups = await searchCatalog('red sails', { events: [event] });

    expect(groups.map(({ kind }) => kind)).toEqual(['artwork', 'event']);
  });

  test('keeps the best matches across shards, and counts them all', async () => {
    const template = buildArtwork({ id: '', title: 'Untitled', body: 'A heron.' });
    const artworks = Array.from({ length: 2500 }, (_, index) => ({ ...template, id: `${index}` }));
    artworks.push({ ...template, id: 'best', title: 'Heron' });

    const [group] = await searchCatalog('heron', { artworks });

    expect(group?.items[0]?.record.id).toBe('best');
    expect(group?.items).toHaveLength(MAX_RESULT_COUNT);
    expect(group?.totalCount).toBe(2501);
  });
});
