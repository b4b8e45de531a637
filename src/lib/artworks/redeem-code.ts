import type { StoreApi } from 'zustand/vanilla';

import type { Device } from '@/device/device';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/api-client';
import { sleep } from '@/lib/async/sleep';
import type { CatalogRepository } from '@/lib/catalog/catalog-repository';

import { findArtworkByCode } from './artwork-code';
import { addUnlocks, isArtworkLocked, type UnlocksState } from './unlocks';

/** "unverified": the code is not in the cached index, and the sync failed or is too slow. */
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
    // A sync may take far longer than a visitor waits in front of a label.
    await Promise.race([catalogRepository.syncCatalog(), sleep(REQUEST_TIMEOUT_MS)]);
    artwork = findArtwork();
  }
  if (!artwork) {
    const { isSyncing, syncFailure } = catalogRepository.store.getState();
    return { outcome: 'failed', failure: isSyncing || syncFailure ? 'unverified' : 'notFound' };
  }

  const wasLocked = isArtworkLocked(artwork, unlocksStore.getState().unlocks);
  if (artwork.exclusive) {
    // An unlock from an account gains its code too, so that it survives signing out.
    const unlock = { artworkId: artwork.id, unlockedAt: new Date().toISOString(), code };
    unlocksStore.setState((state) => addUnlocks(state, [unlock]));
  }
  return { outcome: wasLocked ? 'unlocked' : 'found', artworkId: artwork.id };
}
