import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import { userQueryKeys } from '@/lib/comments/comment-cache';
import { fetchBlockedUsers, fetchCommentPage } from '@/services/comments.service';

/** `userId` is null for a guest. */
export function useCommentsQuery(userId: string | null, artworkId: string) {
  const { apiClient, session, unlocksStore } = useServices();
  return useInfiniteQuery({
    queryKey: userQueryKeys.comments(userId, artworkId),
    initialPageParam: null as string | null,
    queryFn({ pageParam: cursor }) {
      const unlock = unlocksStore.getState().unlocks.find((item) => item.artworkId === artworkId);
      const request = { artworkId, artworkCode: unlock?.code ?? null, cursor };
      return userId === null
        ? fetchCommentPage(apiClient, null, request)
        : session.sendAs(userId, (token) => fetchCommentPage(apiClient, token, request));
    },
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}

export function useBlockedUsersQuery(userId: string) {
  const { apiClient, session } = useServices();
  return useQuery({
    queryKey: userQueryKeys.blockedUsers(userId),
    queryFn: () => session.sendAs(userId, (token) => fetchBlockedUsers(apiClient, token)),
  });
}
