import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import { useToast } from '@/hooks/use-toast';
import { profileStrings } from '@/i18n/account';
import { userQueryKeys } from '@/lib/comments/comment-cache';
import { deleteAccount, setPassword, updateProfile } from '@/services/account.service';

export function useRenameMutation(userId: string) {
  const { apiClient, session, accountStore, queryClient } = useServices();
  return useMutation({
    async mutationFn(displayName: string) {
      const profile = await session.sendAs(userId, (token) =>
        updateProfile(apiClient, token, { displayName }),
      );
      await accountStore.commitForUser(userId, () => ({ profile }));
      void queryClient.invalidateQueries({ queryKey: userQueryKeys.allComments(userId) });
    },
  });
}

export function useSetPasswordMutation(userId: string) {
  const { apiClient, session, accountSync } = useServices();
  return useMutation({
    // The cache would otherwise keep the passwords for five minutes.
    gcTime: 0,
    mutationFn: (passwords: { password: string; currentPassword: string }) =>
      session.sendAs(userId, (token) => setPassword(apiClient, token, passwords)),
    onSuccess: () => accountSync.requestSync('profile'),
  });
}

export function useDeleteAccountMutation(userId: string) {
  const { apiClient, session, queryClient } = useServices();
  const showToast = useToast();
  return useMutation({
    async mutationFn(options: { deleteComments: boolean }) {
      await session.sendAs(userId, (token) => deleteAccount(apiClient, token, options));
      await session.end();
      // The lists that were fetched as a guest still show the user's name.
      void queryClient.invalidateQueries({ queryKey: userQueryKeys.allComments(null) });
    },
    // Here, because the calling screen has lost its profile and unmounted the caller by now.
    onSuccess: () => showToast({ icon: 'checkmark', title: profileStrings.deleted }),
  });
}
