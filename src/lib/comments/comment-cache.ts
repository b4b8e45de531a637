import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { ArtworkComment, CommentPage } from '@/types/account';

type CommentPages = InfiniteData<CommentPage>;

/** What the server returns depends on who asks, so each key starts with the user's id. */
export const userQueryKeys = {
  all: (userId: string | null) => ['user', userId] as const,
  allComments: (userId: string | null) => ['user', userId, 'comments'] as const,
  comments: (userId: string | null, artworkId: string) =>
    ['user', userId, 'comments', artworkId] as const,
  blockedUsers: (userId: string | null) => ['user', userId, 'blocked-users'] as const,
};

/** Shows a comment that `userId` has just posted, without waiting for the list to be refetched. */
export function addCachedComment(
  queryClient: QueryClient,
  userId: string,
  comment: ArtworkComment,
): void {
  const queryKey = userQueryKeys.comments(userId, comment.artworkId);
  queryClient.setQueryData<CommentPages>(queryKey, (data) => {
    if (!data || listComments(data).some(({ id }) => id === comment.id)) return data;
    const pages = data.pages.map((page, index) => ({
      ...page,
      comments: index === 0 ? [comment, ...page.comments] : page.comments,
    }));
    return { ...data, pages };
  });
  void queryClient.invalidateQueries({ queryKey });
}

/** Removes the matching comments from every list of `userId`, and refetches the lists. */
export function removeCachedComments(
  queryClient: QueryClient,
  userId: string | null,
  isRemoved: (comment: ArtworkComment) => boolean,
): void {
  const queryKey = userQueryKeys.allComments(userId);
  queryClient.setQueriesData<CommentPages>({ queryKey }, (data) => {
    if (!data) return data;
    const pages = data.pages.map((page) => ({
      ...page,
      comments: page.comments.filter((comment) => !isRemoved(comment)),
    }));
    return { ...data, pages };
  });
  void queryClient.invalidateQueries({ queryKey });
}

export function listComments({ pages }: CommentPages): ArtworkComment[] {
  return pages.flatMap(({ comments }) => comments);
}
