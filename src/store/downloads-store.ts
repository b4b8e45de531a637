import type { StoreApi } from 'zustand/vanilla';

import { downloadsSchema, type DownloadsState } from '@/lib/downloads/download-state';

import { loadPersistedStore, type StorageDevice } from './persisted-store';

export function loadDownloadsStore(device: StorageDevice): Promise<StoreApi<DownloadsState>> {
  return loadPersistedStore<DownloadsState>(device, {
    key: 'downloads',
    version: 1,
    schema: downloadsSchema,
    initialState: { downloads: {} },
  });
}
