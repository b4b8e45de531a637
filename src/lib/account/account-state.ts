import * as z from 'zod';

import { type QueuedAction, queuedActionSchema } from '@/lib/offline-queue/queued-action';
import type { Favourite, Profile } from '@/types/account';

const profileSchema: z.ZodType<Profile> = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  createdAt: z.string(),
  hasPassword: z.boolean(),
  membership: z
    .object({
      tier: z.enum(['none', 'friend', 'patron']),
      memberNo: z.string(),
      expiresOn: z.iso.date().nullable(),
    })
    .nullable(),
});

const favouriteSchema: z.ZodType<Favourite> = z.object({
  artworkId: z.string(),
  createdAt: z.string(),
});

export const accountStateSchema = z.object({
  /** The last user to sign in, until they sign out. */
  profile: profileSchema.nullable(),
  isSessionExpired: z.boolean(),
  /** As the server last confirmed them, newest first. Null until it first has. */
  favourites: z.array(favouriteSchema).nullable(),
  /** Oldest first. It also holds the actions of earlier users whose sessions expired. */
  queue: z.array(queuedActionSchema),
});

export type AccountState = z.infer<typeof accountStateSchema>;

export const GUEST_STATE: AccountState = {
  profile: null,
  isSessionExpired: false,
  favourites: null,
  queue: [],
};

export function getActiveProfile({ profile, isSessionExpired }: AccountState): Profile | null {
  return isSessionExpired ? null : profile;
}

export function listOwnActions({ profile, queue }: AccountState): QueuedAction[] {
  return queue.filter(({ userId }) => userId === profile?.id);
}

export type ShownFavourite = { artworkId: string; isPending: boolean };

/** The confirmed favourites with the unsent changes applied, newest first. */
export function listFavourites(state: AccountState): ShownFavourite[] {
  if (!getActiveProfile(state)) return [];
  const changes = listOwnActions(state).filter((action) => action.kind === 'setFavourite');
  const changedIds = new Set(changes.map(({ artworkId }) => artworkId));
  return [
    ...changes
      .filter(({ isSaved }) => isSaved)
      .reverse()
      .map(({ artworkId }) => ({ artworkId, isPending: true })),
    ...(state.favourites ?? [])
      .filter(({ artworkId }) => !changedIds.has(artworkId))
      .map(({ artworkId }) => ({ artworkId, isPending: false })),
  ];
}
