import { useStore } from 'zustand';

import type { ArtworkIndex, CatalogIndex } from '@/lib/catalog/catalog-index';
import type { CatalogState } from '@/lib/catalog/catalog-repository';

import { useServices } from './use-services';

export function useCatalogState<Value>(selectValue: (state: CatalogState) => Value): Value {
  return useStore(useServices().catalogRepository.store, selectValue);
}

export function useCatalog(): CatalogIndex {
  const catalog = useCatalogState((state) => state.catalog);
  if (!catalog) throw new Error('useCatalog must be called inside CatalogGate.');
  return catalog;
}

/** Null for a moment after launch, and until the next sync if the stored file is damaged. */
export function useArtworkIndex(): ArtworkIndex | null {
  return useCatalogState((state) => state.artworkIndex);
}
