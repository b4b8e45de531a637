import type { CommentAction, QueuedAction } from '@/lib/offline-queue/queued-action';
import type { ArtworkComment } from '@/types/account';

/** Returns what the visitor sees of one artwork's comments, both lists newest first. */
export function applyQueuedActions(
  comments: ArtworkComment[],
  actions: QueuedAction[],
): { queued: CommentAction[]; posted: ArtworkComment[] } {
  const postedIds = new Set(comments.map(({ id }) => id));
  const deletedIds = new Set(
    actions.flatMap((action) => (action.kind === 'deleteComment' ? action.commentId : [])),
  );
  return {
    // After a lost reply, a comment is in the server's list and still in the queue.
    queued: actions
      .filter((action) => action.kind === 'postComment')
      .filter(({ id }) => !postedIds.has(id))
      .reverse(),
    posted: comments.filter(({ id }) => !deletedIds.has(id)),
  };
}
