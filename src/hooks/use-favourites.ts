import { useMemo } from 'react';

import { listFavourites, type ShownFavourite } from '@/lib/account/account-state';
import { isArtworkLocked } from '@/lib/artworks/unlocks';
import type { Artwork } from '@/types/catalog';

import { useAccountState } from './use-account';
import { useUnlocks } from './use-artworks';
import { useArtworkIndex } from './use-catalog';

export function useFavourites(): ShownFavourite[] {
  const state = useAccountState((accountState) => accountState);
  return useMemo(() => listFavourites(state), [state]);
}

/** Omits works that are locked or no longer published. Null without the artwork index. */
export function useFavouriteArtworks(): Artwork[] | null {
  const favourites = useFavourites();
  const artworkIndex = useArtworkIndex();
  const unlocks = useUnlocks();
  return useMemo(
    () =>
      artworkIndex &&
      favourites
        .flatMap(({ artworkId }) => artworkIndex.artworksById.get(artworkId) ?? [])
        .filter((artwork) => !isArtworkLocked(artwork, unlocks)),
    [favourites, artworkIndex, unlocks],
  );
}
