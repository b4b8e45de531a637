import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type AccountState, getActiveProfile, listOwnActions } from '@/lib/account/account-state';
import type { QueuedAction } from '@/lib/offline-queue/queued-action';
import type { Profile } from '@/types/account';

import { useServices } from './use-services';

export function useAccountState<Value>(selectValue: (state: AccountState) => Value): Value {
  return useStore(useServices().accountStore.store, selectValue);
}

/** Null for a guest, and after the session has expired. */
export function useProfile(): Profile | null {
  return useAccountState(getActiveProfile);
}

/** The unsent actions of the last user to sign in, even if their session has expired. */
export function useOwnActions(): QueuedAction[] {
  return useAccountState(useShallow(listOwnActions));
}

export type SignInParams = { reason: 'favourite' | 'comment'; artworkId: string };

/**
 * Returns a function that opens Sign In. If the visitor returns to this screen signed in,
 * `onSignedIn` completes what they set out to do. It must keep its identity between renders.
 */
export function useSignInPrompt(params: SignInParams, onSignedIn: () => void): () => void {
  const { session } = useServices();
  const isAwaitingSignIn = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (isAwaitingSignIn.current && session.getUserId() !== null) onSignedIn();
      isAwaitingSignIn.current = false;
    }, [session, onSignedIn]),
  );

  return () => {
    isAwaitingSignIn.current = true;
    router.navigate({ pathname: '/sign-in', params });
  };
}

/** Another device or the membership desk may have changed the account since the last sync. */
export function useAccountRefreshOnFocus(): void {
  const { accountSync } = useServices();
  useFocusEffect(useCallback(() => accountSync.requestRefresh(), [accountSync]));
}
