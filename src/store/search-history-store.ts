import type { StoreApi } from 'zustand/vanilla';

import {
  EMPTY_SEARCH_HISTORY,
  type SearchHistory,
  searchHistorySchema,
} from '@/lib/search/search-history';

import { loadPersistedStore, type StorageDevice } from './persisted-store';

export function loadSearchHistoryStore(device: StorageDevice): Promise<StoreApi<SearchHistory>> {
  return loadPersistedStore<SearchHistory>(device, {
    key: 'search-history',
    version: 1,
    schema: searchHistorySchema,
    initialState: EMPTY_SEARCH_HISTORY,
  });
}
