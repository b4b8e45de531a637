import type { StoreApi } from 'zustand/vanilla';

import {
  DEFAULT_PREFERENCES,
  type Preferences,
  preferencesSchema,
} from '@/lib/preferences/preferences';

import { loadPersistedStore, type StorageDevice } from './persisted-store';

export function loadPreferencesStore(device: StorageDevice): Promise<StoreApi<Preferences>> {
  return loadPersistedStore(device, {
    key: 'preferences',
    version: 1,
    schema: preferencesSchema,
    initialState: DEFAULT_PREFERENCES,
  });
}
