import type { Unsubscribe } from '@/device/subscription';
import { queueStrings } from '@/i18n/account';
import { getActiveProfile } from '@/lib/account/account-state';
import { AccountStore } from '@/lib/account/account-store';
import { AccountSync } from '@/lib/account/account-sync';
import { Session } from '@/lib/account/session';
import { removeAccountUnlocks } from '@/lib/artworks/unlocks';
import { userQueryKeys } from '@/lib/comments/comment-cache';
import { OfflineQueue } from '@/lib/offline-queue/offline-queue';
import { EMPTY_SEARCH_HISTORY } from '@/lib/search/search-history';
import { revokeToken } from '@/services/auth.service';
import { subscribeToResume } from '@/store/app-status-store';

import { createResourceSyncers, sendQueuedAction } from './account-requests';
import type { AssistantServices } from './assistant-services';
import type { CollectionServices } from './collection-services';
import type { CoreServices } from './core-services';

export type AccountServices = Awaited<ReturnType<typeof loadAccountServices>>;

export async function loadAccountServices(
  services: CoreServices & CollectionServices & AssistantServices,
) {
  const { device, apiClient, queryClient, unlocksStore, searchHistoryStore } = services;
  const accountStore = new AccountStore(device);
  await accountStore.loadStoredState();

  /** Unposted text by artwork id, so that leaving a screen does not lose it. */
  const commentDrafts = new Map<string, string>();
  const session = new Session({
    device,
    accountStore,
    revokeToken: (token) => revokeToken(apiClient, token),
    clearUserData(userId) {
      unlocksStore.setState(removeAccountUnlocks);
      searchHistoryStore.setState(EMPTY_SEARCH_HISTORY);
      queryClient.removeQueries({ queryKey: userQueryKeys.all(userId) });
      commentDrafts.clear();
      services.chat.clearHistory();
      services.chatDraftStore.setState({ text: '' });
    },
  });
  const requestServices = { ...services, accountStore, session };
  const offlineQueue = new OfflineQueue({
    accountStore,
    session,
    generateUuid: device.crypto.generateUuid,
    sendAction: (action) => sendQueuedAction(requestServices, action),
  });
  const accountSync = new AccountSync({
    session,
    offlineQueue,
    syncers: createResourceSyncers(requestServices),
    reportError: device.reportError,
  });
  return { accountStore, session, offlineQueue, accountSync, commentDrafts };
}

export function startAccountServices(
  services: CoreServices & CollectionServices & AccountServices,
): Unsubscribe[] {
  const { device, accountStore, session, offlineQueue, accountSync, toastStore } = services;
  const { unlocksStore, searchHistoryStore } = services;
  session.deleteOrphanedToken().catch(device.reportError);
  accountSync.start();
  return [
    accountStore.store.subscribe((state, previous) => {
      const didUserChange = getActiveProfile(state)?.id !== getActiveProfile(previous)?.id;
      if (didUserChange) accountSync.requestRefresh();
    }),
    subscribeToResume(services.appStatusStore, () => accountSync.requestRefresh()),
    // The server lists a favourite of an exclusive work only once that work is unlocked.
    unlocksStore.subscribe(() => accountSync.requestSync('unlocks', 'favourites')),
    searchHistoryStore.subscribe(({ deletions }) => {
      if (accountStore.getState().profile) accountSync.requestSync('searchHistory');
      // No account holds a guest's searches, so the deleted text has no reason to stay.
      else if (deletions.length > 0) searchHistoryStore.setState({ deletions: [] });
    }),
    offlineQueue.subscribeToAdditions(() => accountSync.requestSync()),
    offlineQueue.subscribeToRefusals(({ kind }) => {
      // A deletion is refused only if the comment does not exist.
      if (kind === 'deleteComment') return;
      toastStore.setState({ toast: { icon: 'alert-circle', title: queueStrings.refused[kind] } });
    }),
    () => accountSync.stop(),
  ];
}
