import type { StoreApi } from 'zustand/vanilla';

import type { Device } from '@/device/device';
import type { CatalogRepository } from '@/lib/catalog/catalog-repository';

import { findArtworkByCode } from './artwork-code';
import { addUnlocks, isArtworkLocked, type UnlocksState } from './unlocks';

/** "unverified": the code is not in the cached index, and the sync failed. */
export type CodeFailure = 'notFound' | 'unverified';

export type CodeResult =
  | { outcome: 'found' | 'unlocked'; artworkId: string }
  | { outcome: 'failed'; failure: CodeFailure };

type Collaborators = {
  device: Pick<Device, 'crypto'>;
  catalogRepository: CatalogRepository;
  unlocksStore: StoreApi<UnlocksState>;
};

/** Finds the artwork of `code`, syncing once if it is unknown, and unlocks an exclusive one. */
export async function redeemCode(
  { device, catalogRepository, unlocksStore }: Collaborators,
  code: string,
): Promise<CodeResult> {
  const codeHash = await device.crypto.hashSha256(code);
  const findArtwork = () =>
    findArtworkByCode(
      catalogRepository.store.getState().artworkIndex?.artworks ?? [],
      code,
      codeHash,
    );

  await catalogRepository.loadStoredArtworks();
  let artwork = findArtwork();
  if (!artwork) {
    await catalogRepository.syncCatalog();
    artwork = findArtwork();
  }
  if (!artwork) {
    const { syncFailure } = catalogRepository.store.getState();
    return { outcome: 'failed', failure: syncFailure ? 'unverified' : 'notFound' };
  }

  const wasLocked = isArtworkLocked(artwork, unlocksStore.getState().unlocks);
  if (artwork.exclusive) {
    // An unlock from an account gains its code too, so that it survives signing out.
    const unlock = { artworkId: artwork.id, unlockedAt: new Date().toISOString(), code };
    unlocksStore.setState((state) => addUnlocks(state, [unlock]));
  }
  return { outcome: wasLocked ? 'unlocked' : 'found', artworkId: artwork.id };
}
