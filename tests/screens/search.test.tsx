import { fireEvent, screen } from '@testing-library/react-native';

import { sleep } from '@/lib/async/sleep';
import { SearchIndex } from '@/lib/search/search-index';

import { buildArtwork, buildEvent } from '../fixtures/records';
import { typeQuery } from '../support/collection';
import { perform, press, renderApp } from '../support/render-app';
import { renderWithCatalog } from '../support/render-with-catalog';

async function submitQueries(queries: string[]): Promise<void> {
  for (const query of queries) {
    await typeQuery(query);
    await fireEvent(screen.getByLabelText('Search the museum'), 'submitEditing');
  }
  await press('Clear text');
}

function listRecentQueries(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Search for / })
    .map((button) => button.props.accessibilityLabel.replace('Search for ', ''));
}

function listHeadings(): string[] {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

describe('results', () => {
  test('appear offline while typing, grouped by kind', async () => {
    const { device } = await renderApp('/search');
    await perform(() => device.setOnline(false));

    await typeQuery('harb');

    expect(listHeadings()).toEqual(['Search', 'Exhibitions', 'Tours']);
  });

  test.each([
    ['red sails', /^Red Sails/, '/artwork/red-sails'],
    ['woven', /^Woven Light, Opens 1 February/, '/exhibition/woven'],
    ['beginners', /^Ink painting for beginners, Mon 11 Jan, 14:00/, '/event/ink-class'],
    ['colonnade', /^Colonnade Café/, '/dine-and-shop'],
    ['safari', /^Shape Safari/, '/tour/safari'],
  ])('for "%s" open their screen', async (query, name, expectedPathname) => {
    const { getPathname } = await renderApp('/search');
    await typeQuery(query);

    await press(name);

    expect(getPathname()).toBe(expectedPathname);
  });

  test('say when there are none', async () => {
    await renderApp('/search');

    await typeQuery('  dinosaurs ');

    expect(screen.getByText("No results for 'dinosaurs'")).toBeOnTheScreen();
  });

  test('include what a later sync brings', async () => {
    const { server, services } = await renderApp('/search');
    await typeQuery('heron');
    server.publishChanges({ artworks: [buildArtwork({ id: 'heron', title: 'Grey Heron' })] });

    await perform(() => services.catalogRepository.syncCatalog());
    await perform(() => {});

    expect(screen.getByText('Grey Heron')).toBeOnTheScreen();
  });

  test('of a long group are collapsed until "Show more"', async () => {
    const events = [1, 2, 3, 4, 5].map((index) =>
      buildEvent({ id: `talk-${index}`, title: `Sails talk ${index}` }),
    );
    await renderWithCatalog('/search', { events });
    await typeQuery('sails');
    expect(screen.getAllByText(/^Sails talk/)).toHaveLength(4);

    await press('Show more in Events');

    expect(screen.getAllByText(/^Sails talk/)).toHaveLength(5);
  });
});

describe('while the artworks are being indexed', () => {
  const INDEXING_DURATION_MS = 3000;
  const artworks = Array.from({ length: 10 }, (_, index) =>
    buildArtwork({ id: `work-${index}`, title: `Work ${index}`, body: 'A heron.' }),
  );

  beforeEach(async () => {
    const buildIndex = SearchIndex.build;
    jest.spyOn(SearchIndex, 'build').mockImplementation(async (items, toDocument) => {
      if (items.length === artworks.length) await sleep(INDEXING_DURATION_MS);
      return buildIndex(items, toDocument);
    });
    await renderWithCatalog('/search', { artworks });
  });

  afterEach(() => jest.mocked(SearchIndex.build).mockRestore());

  test('a title match appears at once', async () => {
    await typeQuery('work 7');

    expect(screen.getByText('Work 7')).toBeOnTheScreen();
  });

  test('a query without a match so far shows loading', async () => {
    await typeQuery('heron');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(/^No results/)).toBeNull();
  });

  test('a match in the text appears when the index is complete', async () => {
    await typeQuery('heron');

    await perform(() => {}, INDEXING_DURATION_MS);

    expect(screen.getByText('Work 7')).toBeOnTheScreen();
  });
});

describe('history', () => {
  test('acceptance check 10: 21 distinct searches: only the 20 most recent searches are listed', async () => {
    const queries = Array.from({ length: 21 }, (_, index) => `query ${index + 1}`);
    const { restart } = await renderApp('/search');
    await submitQueries(queries);

    await restart('/search');

    expect(listRecentQueries()).toEqual(queries.slice(1).reverse());
  });

  test('omits text that was typed but not submitted', async () => {
    await renderApp('/search');

    await typeQuery('sai');
    await press('Clear text');

    expect(listRecentQueries()).toEqual([]);
  });

  test('keeps the query of an opened result', async () => {
    const { restart } = await renderApp('/search');
    await typeQuery('sails');
    await press(/^Red Sails/);

    await restart('/search');

    expect(listRecentQueries()).toEqual(['sails']);
  });

  test('repeats a search', async () => {
    await renderApp('/search');
    await submitQueries(['safari']);

    await press('Search for safari');

    expect(screen.getByText('Shape Safari')).toBeOnTheScreen();
  });

  test('deletes one entry', async () => {
    await renderApp('/search');
    await submitQueries(['ink', 'sails']);

    await press('Delete ink');

    expect(listRecentQueries()).toEqual(['sails']);
  });

  test('is cleared', async () => {
    await renderApp('/search');
    await submitQueries(['ink', 'sails']);

    await press('Clear: Recent searches');

    expect(listRecentQueries()).toEqual([]);
  });
});

describe('the collection', () => {
  const artworks = [
    buildArtwork({ id: 'quay', title: 'Quay', exhibitionId: 'harbour' }),
    buildArtwork({ id: 'peak', title: 'Peak', exhibitionId: 'mist' }),
    buildArtwork({ id: 'wall', title: 'Wall', exhibitionId: 'salt' }),
  ];

  function listTitles(): string[] {
    return screen
      .getAllByRole('button', { name: /, Ada Lin/ })
      .map((cell) => cell.props.accessibilityLabel.split(', ')[0]);
  }

  test('is filtered by a chip', async () => {
    await renderWithCatalog('/search', { artworks });

    await press('Mist and Mountain', 'radio');

    expect(listTitles()).toEqual(['Peak']);
  });

  test('opens filtered from a link', async () => {
    await renderWithCatalog('/search?exhibitionId=harbour', { artworks });

    expect(listTitles()).toEqual(['Quay']);
  });

  test('has no filter for an ended exhibition', async () => {
    await renderWithCatalog('/search?exhibitionId=salt', { artworks });

    expect(screen.queryByText('Salt and Stone')).toBeNull();
  });

  test('opens unfiltered from a link to an ended exhibition', async () => {
    await renderWithCatalog('/search?exhibitionId=salt', { artworks });

    expect(listTitles()).toEqual(['Quay', 'Peak', 'Wall']);
  });

  test('renders only the first cells of a large collection', async () => {
    const manyArtworks = Array.from({ length: 400 }, (_, index) =>
      buildArtwork({ id: `work-${index}`, title: `Work ${index}` }),
    );
    await renderWithCatalog('/search', { artworks: manyArtworks });

    expect(screen.getByText('400 works')).toBeOnTheScreen();
    expect(listTitles().length).toBeLessThan(40);
  });

  test('says when it is empty', async () => {
    await renderWithCatalog('/search', { artworks: [] });

    expect(screen.getByText('No artworks yet')).toBeOnTheScreen();
  });
});
