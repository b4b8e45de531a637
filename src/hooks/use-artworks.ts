import { useMemo } from 'react';
import { useStore } from 'zustand';

import { isArtworkLocked, type Unlock } from '@/lib/artworks/unlocks';
import type { Artwork } from '@/types/catalog';

import { useArtworkIndex } from './use-catalog';
import { useServices } from './use-services';

export function useUnlocks(): Unlock[] {
  return useStore(useServices().unlocksStore, (state) => state.unlocks);
}

/** The artworks that the visitor may open: all but the locked ones. Null without the index. */
export function useAvailableArtworks(): Artwork[] | null {
  const artworks = useArtworkIndex()?.artworks;
  const unlocks = useUnlocks();
  return useMemo(
    () => artworks?.filter((artwork) => !isArtworkLocked(artwork, unlocks)) ?? null,
    [artworks, unlocks],
  );
}

/** The app-only works, locked or not. Null without the index. */
export function useExclusiveWorks(): { artwork: Artwork; isLocked: boolean }[] | null {
  const artworks = useArtworkIndex()?.artworks;
  const unlocks = useUnlocks();
  return useMemo(
    () =>
      artworks
        ?.filter((artwork) => artwork.exclusive)
        .map((artwork) => ({ artwork, isLocked: isArtworkLocked(artwork, unlocks) })) ?? null,
    [artworks, unlocks],
  );
}
