import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-services';

/** Opens Sign In at the moment that the server refuses the session, and not again at each launch. */
export function SessionExpiryRedirect() {
  const { accountStore } = useServices();
  useEffect(
    () =>
      accountStore.store.subscribe((state, previous) => {
        if (state.isSessionExpired && !previous.isSessionExpired) router.navigate('/sign-in');
      }),
    [accountStore],
  );
  return null;
}
