import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { profileStrings } from '@/i18n/account';
import { requestCode, verifyCode, verifyPassword } from '@/services/auth.service';

type Credentials = { email: string; code: string } | { email: string; password: string };

export function useRequestCodeMutation() {
  const { apiClient } = useServices();
  return useMutation({
    async mutationFn(email: string) {
      const { expiresInSec, resendAfterSec } = await requestCode(apiClient, { email });
      return { email, expiresInSec, resendAtMs: Date.now() + resendAfterSec * 1000 };
    },
  });
}

export type SentCode = NonNullable<ReturnType<typeof useRequestCodeMutation>['data']>;

export function useSignInMutation() {
  const { apiClient, session } = useServices();
  return useMutation({
    // The cache would otherwise keep the password for five minutes.
    gcTime: 0,
    async mutationFn(credentials: Credentials) {
      const { token, user, isNewAccount } = await ('code' in credentials
        ? verifyCode(apiClient, credentials)
        : verifyPassword(apiClient, credentials));
      await session.start(token, user);
      return { isNewAccount };
    },
  });
}

export function useSignOutMutation() {
  const { session } = useServices();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => session.signOut(),
    onSuccess: () => showToast({ icon: 'checkmark', title: profileStrings.signedOut }),
  });
}
