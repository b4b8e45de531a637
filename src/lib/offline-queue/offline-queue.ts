import { HttpStatusCode } from 'axios';

import { createEmitter } from '@/device/emitter';
import { type AccountState, listOwnActions } from '@/lib/account/account-state';
import type { AccountStore } from '@/lib/account/account-store';
import { type Session, SessionEndedError } from '@/lib/account/session';
import { RefusedRequestError } from '@/lib/api/api-error';
import type { TaskOutcome } from '@/lib/async/background-task';

import { appendAction, findNextAction, getRetryAtMs, type QueuedAction } from './queued-action';

/** Keeps the stored value far below Android's limit of 2 MB. */
export const MAX_QUEUED_ACTION_COUNT = 300;
const DEFAULT_RETRY_AFTER_SEC = 30;

export class QueueFullError extends Error {
  constructor() {
    super(`The queue already holds ${MAX_QUEUED_ACTION_COUNT} actions of this user.`);
  }
}

type Collaborators = {
  accountStore: AccountStore;
  session: Session;
  generateUuid(): string;
  /** Resolves to the changes that the reply makes to the account's state. */
  sendAction(action: QueuedAction): Promise<Partial<AccountState>>;
};

/**
 * Every favourite and comment action passes through here, online or not. An action leaves storage
 * only after the server's reply, and each is idempotent, so a crash loses and duplicates nothing.
 */
export class OfflineQueue {
  private readonly additionEmitter = createEmitter<void>();
  private readonly refusalEmitter = createEmitter<QueuedAction>();

  readonly subscribeToAdditions = this.additionEmitter.subscribe;
  readonly subscribeToRefusals = this.refusalEmitter.subscribe;

  private lastActionTimeMs = 0;

  constructor(private readonly collaborators: Collaborators) {}

  setFavourite(artworkId: string, isSaved: boolean): Promise<void> {
    return this.addAction({ ...this.buildCommonFields(artworkId), kind: 'setFavourite', isSaved });
  }

  postComment(artworkId: string, body: string): Promise<void> {
    return this.addAction({ ...this.buildCommonFields(artworkId), kind: 'postComment', body });
  }

  /** Also for a queued comment, which the server may have received although no reply came. */
  deleteComment(artworkId: string, commentId: string): Promise<void> {
    const commonFields = this.buildCommonFields(artworkId);
    return this.addAction({ ...commonFields, kind: 'deleteComment', commentId });
  }

  discardAction(actionId: string): Promise<void> {
    return this.collaborators.accountStore.commit(({ queue }) => ({
      queue: removeAction(queue, actionId),
    }));
  }

  /** Sends the actions of `userId` in order. Rejects at the first that gets no usable reply. */
  async flush(userId: string): Promise<TaskOutcome> {
    for (;;) {
      const { queue } = this.collaborators.accountStore.getState();
      const action = findNextAction(queue, userId, Date.now());
      if (!action) return 'done';
      if (getRetryAtMs(action) > Date.now()) return { runAtMs: getRetryAtMs(action) };
      await this.deliverAction(action);
    }
  }

  private buildCommonFields(artworkId: string) {
    const { session, generateUuid } = this.collaborators;
    const userId = session.getUserId();
    if (userId === null) throw new SessionEndedError();
    return { id: generateUuid(), userId, artworkId, createdAt: this.issueActionTime() };
  }

  /**
   * The latest change to a favourite wins. On a phone whose clock is behind, a change must still
   * count as later than every change that the visitor has seen.
   */
  private issueActionTime(): string {
    const newestFavourite = this.collaborators.accountStore.getState().favourites?.[0];
    const seenTimeMs = newestFavourite ? Date.parse(newestFavourite.createdAt) + 1 : 0;
    this.lastActionTimeMs = Math.max(Date.now(), this.lastActionTimeMs, seenTimeMs);
    return new Date(this.lastActionTimeMs).toISOString();
  }

  private async addAction(action: QueuedAction): Promise<void> {
    await this.collaborators.accountStore.commitForUser(action.userId, (state) => {
      const queue = appendAction(state.queue, action);
      if (listOwnActions({ ...state, queue }).length > MAX_QUEUED_ACTION_COUNT) {
        throw new QueueFullError();
      }
      return { queue };
    });
    this.additionEmitter.emit();
  }

  private async deliverAction(action: QueuedAction): Promise<void> {
    const { accountStore, sendAction } = this.collaborators;
    try {
      const changes = await sendAction(action);
      await accountStore.commit(({ profile, queue }) => ({
        ...(profile?.id === action.userId && changes),
        queue: removeAction(queue, action.id),
      }));
    } catch (error) {
      if (!(error instanceof RefusedRequestError)) throw error;
      await this.handleRefusal(action, error);
    }
  }

  private async handleRefusal(action: QueuedAction, refusal: RefusedRequestError): Promise<void> {
    if (refusal.status === HttpStatusCode.TooManyRequests) {
      const waitSec = refusal.retryAfterSec || DEFAULT_RETRY_AFTER_SEC;
      return this.replaceAction({ ...action, retryAtMs: Date.now() + waitSec * 1000 });
    }
    // After a 404, no screen is left that could show a comment on that artwork.
    if (action.kind === 'postComment' && refusal.status !== HttpStatusCode.NotFound) {
      await this.replaceAction({ ...action, refusalCode: refusal.code });
    } else {
      await this.discardAction(action.id);
    }
    this.refusalEmitter.emit(action);
  }

  private replaceAction(action: QueuedAction): Promise<void> {
    return this.collaborators.accountStore.commit(({ queue }) => ({
      queue: queue.map((queued) => (queued.id === action.id ? action : queued)),
    }));
  }
}

function removeAction(queue: QueuedAction[], actionId: string): QueuedAction[] {
  return queue.filter(({ id }) => id !== actionId);
}
