import { createStore, type StoreApi } from 'zustand/vanilla';

export type AppStatus = {
  isOnline: boolean;
  isForeground: boolean;
  /** Updated periodically and on resume, so that screens that read it change at closing time. */
  nowMs: number;
};

export function createAppStatusStore(): StoreApi<AppStatus> {
  return createStore<AppStatus>(() => ({ isOnline: true, isForeground: true, nowMs: Date.now() }));
}

/** Calls `listener` when the app returns to the foreground or regains its connection. */
export function subscribeToResume(store: StoreApi<AppStatus>, listener: () => void): () => void {
  return store.subscribe((status, previous) => {
    const didReconnect = status.isOnline && !previous.isOnline;
    const didReturn = status.isForeground && !previous.isForeground;
    if (didReconnect || didReturn) listener();
  });
}
