import type { StoreApi } from 'zustand/vanilla';

import { progressSchema, type ProgressState } from '@/lib/playback/tour-progress';

import { loadPersistedStore, type StorageDevice } from './persisted-store';

export function loadTourProgressStore(device: StorageDevice): Promise<StoreApi<ProgressState>> {
  return loadPersistedStore<ProgressState>(device, {
    key: 'tour-progress',
    version: 1,
    schema: progressSchema,
    initialState: { lastTourId: null, progressByTourId: {} },
  });
}
