import type { AccountState } from '@/lib/account/account-state';
import type { AccountStore } from '@/lib/account/account-store';
import type { ResourceSyncers } from '@/lib/account/account-sync';
import type { Session } from '@/lib/account/session';
import { addUnlocks } from '@/lib/artworks/unlocks';
import { addCachedComment, removeCachedComments } from '@/lib/comments/comment-cache';
import type { QueuedAction } from '@/lib/offline-queue/queued-action';
import {
  changeFavourites,
  fetchFavourites,
  fetchProfile,
  mergeSearchHistory,
  mergeUnlocks,
} from '@/services/account.service';
import { deleteComment, postComment } from '@/services/comments.service';

import type { CollectionServices } from './collection-services';
import type { CoreServices } from './core-services';

type Services = CoreServices &
  CollectionServices & { accountStore: AccountStore; session: Session };

/** Resolves to the changes that the reply makes to the account's state. */
export async function sendQueuedAction(
  { apiClient, queryClient, session }: Services,
  action: QueuedAction,
): Promise<Partial<AccountState>> {
  const { id, userId, artworkId } = action;
  switch (action.kind) {
    case 'setFavourite': {
      const changes = [{ artworkId, isSaved: action.isSaved, changedAt: action.createdAt }];
      const { favourites } = await session.sendAs(userId, (token) =>
        changeFavourites(apiClient, token, { changes }),
      );
      return { favourites };
    }
    case 'postComment': {
      const comment = await session.sendAs(userId, (token) =>
        postComment(apiClient, token, artworkId, { id, body: action.body }),
      );
      // A retry returns the comment as it is now, and another device may have deleted it.
      if (comment.status !== 'deleted') addCachedComment(queryClient, userId, comment);
      return {};
    }
    case 'deleteComment':
      await session.sendAs(userId, (token) => deleteComment(apiClient, token, action.commentId));
      removeCachedComments(queryClient, userId, (comment) => comment.id === action.commentId);
      return {};
  }
}

export function createResourceSyncers(services: Services): ResourceSyncers {
  const { apiClient, session, accountStore, unlocksStore, searchHistoryStore } = services;
  return {
    async profile(userId) {
      const profile = await session.sendAs(userId, (token) => fetchProfile(apiClient, token));
      await accountStore.commitForUser(userId, () => ({ profile }));
    },

    async favourites(userId) {
      const { favourites } = await session.sendAs(userId, (token) =>
        fetchFavourites(apiClient, token),
      );
      await accountStore.commitForUser(userId, () => ({ favourites }));
    },

    async unlocks(userId) {
      const proofs = unlocksStore
        .getState()
        .unlocks.flatMap(({ code, unlockedAt }) => (code ? { code, unlockedAt } : []));
      const { unlocks } = await session.sendAs(userId, (token) =>
        mergeUnlocks(apiClient, token, { unlocks: proofs }),
      );
      const knownIds = new Set(unlocksStore.getState().unlocks.map(({ artworkId }) => artworkId));
      const newUnlocks = unlocks
        .filter(({ artworkId }) => !knownIds.has(artworkId))
        .map((unlock) => ({ ...unlock, code: null }));
      // Each change to the store requests another sync, so an unchanged list is not written.
      if (newUnlocks.length > 0) unlocksStore.setState((state) => addUnlocks(state, newUnlocks));
    },

    async searchHistory(userId) {
      const history = searchHistoryStore.getState();
      const { entries } = await session.sendAs(userId, (token) =>
        mergeSearchHistory(apiClient, token, history),
      );
      // A change during the request is newer than the reply, and has requested another sync.
      if (searchHistoryStore.getState() !== history) return;
      // The server keeps the deletions from here on.
      const merged = { entries, deletions: [] };
      if (JSON.stringify(merged) !== JSON.stringify(history)) searchHistoryStore.setState(merged);
    },
  };
}
