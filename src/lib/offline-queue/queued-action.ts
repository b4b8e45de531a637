import * as z from 'zod';

const commonFields = {
  /** For a comment, also the comment's id, so that a retry never posts twice. */
  id: z.string(),
  /** The only user whose token may send the action. */
  userId: z.string(),
  artworkId: z.string(),
  createdAt: z.iso.datetime(),
  /** The end of the wait that a 429 asked for. */
  retryAtMs: z.number().optional(),
};

export const queuedActionSchema = z.discriminatedUnion('kind', [
  z.object({ ...commonFields, kind: z.literal('setFavourite'), isSaved: z.boolean() }),
  z.object({
    ...commonFields,
    kind: z.literal('postComment'),
    body: z.string(),
    /** A refused comment is not sent again. It stays until its author edits or deletes it. */
    refusalCode: z.string().optional(),
  }),
  z.object({ ...commonFields, kind: z.literal('deleteComment'), commentId: z.string() }),
]);

export type QueuedAction = z.infer<typeof queuedActionSchema>;
export type CommentAction = Extract<QueuedAction, { kind: 'postComment' }>;

/** Appends `action`, and drops the earlier action that it makes pointless. */
export function appendAction(queue: QueuedAction[], action: QueuedAction): QueuedAction[] {
  return [...queue.filter((earlier) => !isSupersededBy(earlier, action)), action];
}

function isSupersededBy(earlier: QueuedAction, action: QueuedAction): boolean {
  if (earlier.userId !== action.userId) return false;
  if (action.kind === 'deleteComment') return earlier.id === action.commentId;
  return (
    action.kind === 'setFavourite' &&
    earlier.kind === 'setFavourite' &&
    earlier.artworkId === action.artworkId
  );
}

/**
 * Returns the action of `userId` to send next, which may still be waiting for `retryAtMs`.
 * A waiting action holds back only the later ones of its kind on the same artwork.
 */
export function findNextAction(
  queue: QueuedAction[],
  userId: string,
  nowMs: number,
): QueuedAction | undefined {
  const waitingActions: QueuedAction[] = [];
  for (const action of queue) {
    const isRefused = action.kind === 'postComment' && action.refusalCode !== undefined;
    const isHeldBack = waitingActions.some(
      ({ kind, artworkId }) => kind === action.kind && artworkId === action.artworkId,
    );
    if (action.userId !== userId || isRefused || isHeldBack) continue;
    if (getRetryAtMs(action) <= nowMs) return action;
    waitingActions.push(action);
  }
  return waitingActions.sort((left, right) => getRetryAtMs(left) - getRetryAtMs(right))[0];
}

export function getRetryAtMs(action: QueuedAction): number {
  return action.retryAtMs ?? 0;
}
