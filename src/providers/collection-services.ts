import { CatalogSearch } from '@/lib/search/catalog-search';
import { loadSearchHistoryStore } from '@/store/search-history-store';
import { loadUnlocksStore } from '@/store/unlocks-store';

import type { CoreServices } from './core-services';

export type CollectionServices = Awaited<ReturnType<typeof loadCollectionServices>>;

export async function loadCollectionServices({ device }: CoreServices) {
  const [unlocksStore, searchHistoryStore] = await Promise.all([
    loadUnlocksStore(device),
    loadSearchHistoryStore(device),
  ]);
  return { unlocksStore, searchHistoryStore, catalogSearch: new CatalogSearch() };
}
