import * as z from 'zod';

import type { Artwork } from '@/types/catalog';

const unlockSchema = z.object({
  artworkId: z.string(),
  unlockedAt: z.iso.datetime(),
  /** The code that was scanned on this device. Null if the unlock came from an account. */
  code: z.string().nullable(),
});

export const unlocksSchema = z.object({ unlocks: z.array(unlockSchema) });

export type Unlock = z.infer<typeof unlockSchema>;
export type UnlocksState = z.infer<typeof unlocksSchema>;

export function isArtworkLocked(artwork: Artwork, unlocks: Unlock[]): boolean {
  return artwork.exclusive && !unlocks.some(({ artworkId }) => artworkId === artwork.id);
}

/** Keeps one unlock per artwork, with its first `unlockedAt` and its latest non-null `code`. */
export function addUnlocks(state: UnlocksState, addedUnlocks: Unlock[]): UnlocksState {
  const unlocksByArtworkId = new Map<string, Unlock>();
  for (const unlock of [...state.unlocks, ...addedUnlocks]) {
    const existing = unlocksByArtworkId.get(unlock.artworkId) ?? unlock;
    unlocksByArtworkId.set(unlock.artworkId, { ...existing, code: unlock.code ?? existing.code });
  }
  return { unlocks: [...unlocksByArtworkId.values()] };
}

/** Keeps only the unlocks that were scanned on this device. */
export function removeAccountUnlocks(state: UnlocksState): UnlocksState {
  return { unlocks: state.unlocks.filter(({ code }) => code !== null) };
}
