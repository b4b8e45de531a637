import { useStore } from 'zustand';

import { toWallClock, type WallClock } from '@/lib/museum-time/museum-clock';

import { useCatalog } from './use-catalog';
import { useServices } from './use-services';

export function useIsOnline(): boolean {
  return useStore(useServices().appStatusStore, (status) => status.isOnline);
}

export function useNowMs(): number {
  return useStore(useServices().appStatusStore, (status) => status.nowMs);
}

export function useMuseumClock(): WallClock {
  return toWallClock(useNowMs(), useCatalog().museum);
}

/** Re-renders only at the museum's midnight. */
export function useMuseumDate(): string {
  const { museum } = useCatalog();
  return useStore(useServices().appStatusStore, ({ nowMs }) => toWallClock(nowMs, museum).date);
}
