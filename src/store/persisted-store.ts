import type * as z from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from '@/device/device';

export type StorageDevice = Pick<Device, 'keyValueStorage' | 'reportError'>;

type Options<State> = {
  key: string;
  /** Increment it when the shape changes, and convert older values in `migrate`. */
  version: number;
  migrate?(storedState: unknown, storedVersion: number): State;
  schema: z.ZodType<State>;
  initialState: State;
};

/** Resolves once the stored value is read. A damaged one is reported and gives `initialState`. */
export async function loadPersistedStore<State extends object>(
  { keyValueStorage, reportError }: StorageDevice,
  { key, version, migrate, schema, initialState }: Options<State>,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version,
      migrate,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (name) => keyValueStorage.getItem(name),
        setItem: (name, value) => keyValueStorage.setItem(name, value).catch(reportError),
        removeItem: (name) => keyValueStorage.removeItem(name),
      })),
      merge: (storedState) =>
        storedState === undefined ? initialState : schema.parse(storedState),
      onRehydrateStorage: () => (_state, error) => {
        if (error) reportError(error);
      },
    }),
  );
  await store.persist.rehydrate();
  return store;
}
