import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import { removeCachedComments, userQueryKeys } from '@/lib/comments/comment-cache';
import { blockUser, reportComment, unblockUser } from '@/services/comments.service';
import type { ReportReason } from '@/types/account';

export function useReportMutation(userId: string, commentId: string) {
  const { apiClient, session, queryClient } = useServices();
  return useMutation({
    mutationFn: (reason: ReportReason) =>
      session.sendAs(userId, (token) => reportComment(apiClient, token, commentId, { reason })),
    onSuccess: () => removeCachedComments(queryClient, userId, ({ id }) => id === commentId),
  });
}

export function useBlockMutation(userId: string) {
  const { apiClient, session, queryClient } = useServices();
  return useMutation({
    mutationFn: (authorId: string) =>
      session.sendAs(userId, (token) => blockUser(apiClient, token, authorId)),
    onSuccess(_reply, authorId) {
      removeCachedComments(queryClient, userId, (comment) => comment.userId === authorId);
      void queryClient.invalidateQueries({ queryKey: userQueryKeys.blockedUsers(userId) });
    },
  });
}

export function useUnblockMutation(userId: string) {
  const { apiClient, session, queryClient } = useServices();
  return useMutation({
    mutationFn: (authorId: string) =>
      session.sendAs(userId, (token) => unblockUser(apiClient, token, authorId)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: userQueryKeys.all(userId) }),
  });
}
