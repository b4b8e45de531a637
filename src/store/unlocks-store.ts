import type { StoreApi } from 'zustand/vanilla';

import { unlocksSchema, type UnlocksState } from '@/lib/artworks/unlocks';

import { loadPersistedStore, type StorageDevice } from './persisted-store';

export function loadUnlocksStore(device: StorageDevice): Promise<StoreApi<UnlocksState>> {
  return loadPersistedStore<UnlocksState>(device, {
    key: 'unlocks',
    version: 1,
    schema: unlocksSchema,
    initialState: { unlocks: [] },
  });
}
