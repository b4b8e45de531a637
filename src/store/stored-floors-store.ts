import * as z from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import { coreCatalogSchema } from '@/lib/catalog/catalog-schema';
import type { StoredFloorsState } from '@/lib/map/stored-floors';

import { loadPersistedStore, type StorageDevice } from './persisted-store';

export function loadStoredFloorsStore(device: StorageDevice): Promise<StoreApi<StoredFloorsState>> {
  return loadPersistedStore<StoredFloorsState>(device, {
    key: 'stored-floors',
    version: 1,
    schema: z.object({ floors: coreCatalogSchema.shape.mapFloors }),
    initialState: { floors: [] },
  });
}
