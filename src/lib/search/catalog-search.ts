import { isArtworkLocked, type Unlock } from '@/lib/artworks/unlocks';
import { type CatalogIndex, getExhibitionPhase, isTourOnShow } from '@/lib/catalog/catalog-index';
import { hasEventEnded } from '@/lib/listings/listings';
import { toWallClock } from '@/lib/museum-time/museum-clock';
import type { Artwork, Exhibition, MuseumEvent, Outlet, Tour } from '@/types/catalog';

import { listCandidateArtworks } from './candidate-artworks';
import { type SearchDocument, SearchIndex, type SearchMatches } from './search-index';
import type { MatchMode } from './search-query';

export type SearchRecord =
  | { kind: 'exhibition'; record: Exhibition }
  | { kind: 'tour'; record: Tour }
  | { kind: 'event'; record: MuseumEvent }
  | { kind: 'outlet'; record: Outlet }
  | { kind: 'artwork'; record: Artwork };

export type SearchKind = SearchRecord['kind'];
export type SearchGroup = SearchMatches<SearchRecord> & { kind: SearchKind };

export type SearchContext = {
  catalog: CatalogIndex;
  artworks: Artwork[];
  unlocks: Unlock[];
  nowMs: number;
};

type Source = { kind: SearchKind; records: object[]; listItems(): SearchRecord[] };

/** Offline search over the whole catalogue. A list is indexed again only when a sync replaces it. */
export class CatalogSearch {
  private readonly indexesByRecords = new WeakMap<object[], Promise<SearchIndex<SearchRecord>>>();
  private readonly indexedRecords = new WeakSet<object[]>();

  /** Builds the indexes ahead of the first query. */
  async prepareIndexes(context: Pick<SearchContext, 'catalog' | 'artworks'>): Promise<void> {
    for (const source of listSources(context)) await this.getIndex(source);
  }

  /** While this is false, `search` waits for the index of `artworks`, which can take seconds. */
  hasIndex(artworks: Artwork[]): boolean {
    return this.indexedRecords.has(artworks);
  }

  /** Like `search`, but it needs no index of the artworks, and covers only the likeliest of them. */
  async searchCandidates(
    text: string,
    context: SearchContext,
    signal?: AbortSignal,
  ): Promise<SearchGroup[]> {
    const artworks = await listCandidateArtworks(context.artworks, text, signal);
    return this.search(text, { ...context, artworks }, signal);
  }

  /** Returns the groups that have matches. A typo is tolerated only if nothing matches as typed. */
  async search(text: string, context: SearchContext, signal?: AbortSignal): Promise<SearchGroup[]> {
    const groups = await this.searchGroups(text, 'prefix', context, signal);
    return groups.length > 0 ? groups : this.searchGroups(text, 'typo', context, signal);
  }

  private async searchGroups(
    text: string,
    mode: MatchMode,
    context: SearchContext,
    signal?: AbortSignal,
  ): Promise<SearchGroup[]> {
    const isVisible = createVisibilityFilter(context);
    const groups: SearchGroup[] = [];
    for (const source of listSources(context)) {
      const index = await this.getIndex(source);
      const matches = await index.search(text, { mode, isVisible, signal });
      if (matches.totalCount > 0) groups.push({ kind: source.kind, ...matches });
    }
    return [
      ...groups.filter((group) => group.hasNameMatch),
      ...groups.filter((group) => !group.hasNameMatch),
    ];
  }

  private getIndex(source: Source): Promise<SearchIndex<SearchRecord>> {
    const index = this.indexesByRecords.get(source.records) ?? this.buildIndex(source);
    this.indexesByRecords.set(source.records, index);
    return index;
  }

  private async buildIndex({ records, listItems }: Source): Promise<SearchIndex<SearchRecord>> {
    const index = await SearchIndex.build(listItems(), toDocument);
    this.indexedRecords.add(records);
    return index;
  }
}

/** Artworks come last, because their matches usually outnumber all the others. */
function listSources({ catalog, artworks }: Pick<SearchContext, 'catalog' | 'artworks'>): Source[] {
  const { exhibitions, tours, events, outlets } = catalog;
  return [
    {
      kind: 'exhibition',
      records: exhibitions,
      listItems: () => tagRecords('exhibition', exhibitions),
    },
    { kind: 'tour', records: tours, listItems: () => tagRecords('tour', tours) },
    { kind: 'event', records: events, listItems: () => tagRecords('event', events) },
    { kind: 'outlet', records: outlets, listItems: () => tagRecords('outlet', outlets) },
    { kind: 'artwork', records: artworks, listItems: () => tagRecords('artwork', artworks) },
  ];
}

function tagRecords<Kind extends SearchKind, Item>(kind: Kind, records: Item[]) {
  return records.map((record) => ({ kind, record }));
}

function toDocument({ kind, record }: SearchRecord): SearchDocument {
  switch (kind) {
    case 'exhibition':
    case 'tour':
      return { title: record.title, body: record.summary };
    case 'event':
      return { title: record.title, body: record.description };
    case 'outlet':
      return { title: record.name, details: record.type, body: record.description };
    case 'artwork': {
      const { title, artist, year, medium, body, accessionNumber } = record;
      return { title, artist, details: `${year} ${medium}`, body, accessionNumber };
    }
  }
}

function createVisibilityFilter({ catalog, unlocks, nowMs }: SearchContext) {
  const today = toWallClock(nowMs, catalog.museum).date;
  return function isVisible({ kind, record }: SearchRecord): boolean {
    switch (kind) {
      case 'exhibition':
        return getExhibitionPhase(record, today) !== 'ended';
      case 'tour':
        return isTourOnShow(catalog, record, today);
      case 'event':
        return !hasEventEnded(record, nowMs);
      case 'outlet':
        return true;
      case 'artwork':
        return !isArtworkLocked(record, unlocks);
    }
  };
}
