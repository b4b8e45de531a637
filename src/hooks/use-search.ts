import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { SearchGroup } from '@/lib/search/catalog-search';
import { addSearchEntry, deleteSearchEntries } from '@/lib/search/search-history';
import type { Artwork } from '@/types/catalog';

import { useNowMs } from './use-app-status';
import { useUnlocks } from './use-artworks';
import { useArtworkIndex, useCatalog } from './use-catalog';
import { useServices } from './use-services';

const NO_ARTWORKS: Artwork[] = [];

export type SearchResults = {
  query: string;
  groups: SearchGroup[];
  /** False while the artworks are being indexed, so that more of them may match. */
  isComplete: boolean;
};

/** Returns the latest results, which may be for an earlier `query`, or null before the first. */
export function useSearchResults(query: string): SearchResults | null {
  const { catalogSearch, device } = useServices();
  const catalog = useCatalog();
  const artworks = useArtworkIndex()?.artworks ?? NO_ARTWORKS;
  const unlocks = useUnlocks();
  const nowMs = useNowMs();
  const [results, setResults] = useState<SearchResults | null>(null);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const context = { catalog, artworks, unlocks, nowMs };

    async function runSearch(): Promise<void> {
      if (!catalogSearch.hasIndex(artworks)) {
        const groups = await catalogSearch.searchCandidates(query, context, signal);
        if (!signal.aborted) setResults({ query, groups, isComplete: false });
      }
      const groups = await catalogSearch.search(query, context, signal);
      if (!signal.aborted) setResults({ query, groups, isComplete: true });
    }

    runSearch().catch(device.reportError);
    return () => abortController.abort();
  }, [catalogSearch, device, query, catalog, artworks, unlocks, nowMs]);

  return results;
}

/** Starts indexing when Search opens, which keeps it off the start-up path. */
export function usePrepareSearch(): void {
  const { catalogSearch, device } = useServices();
  const catalog = useCatalog();
  const artworks = useArtworkIndex()?.artworks ?? NO_ARTWORKS;
  useEffect(() => {
    catalogSearch.prepareIndexes({ catalog, artworks }).catch(device.reportError);
  }, [catalogSearch, device, catalog, artworks]);
}

export function useSearchHistory() {
  const { searchHistoryStore } = useServices();
  const entries = useStore(searchHistoryStore, (history) => history.entries);
  return {
    queries: entries.map(({ query }) => query),
    addQuery(query: string): void {
      searchHistoryStore.setState((history) => addSearchEntry(history, query, new Date()));
    },
    deleteQueries(queries: string[]): void {
      searchHistoryStore.setState((history) => deleteSearchEntries(history, queries, new Date()));
    },
  };
}
