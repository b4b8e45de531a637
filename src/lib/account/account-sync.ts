import { createStore } from 'zustand/vanilla';

import { RefusedRequestError, UnreachableApiError } from '@/lib/api/api-error';
import { BackgroundTask, type TaskOutcome } from '@/lib/async/background-task';
import type { OfflineQueue } from '@/lib/offline-queue/offline-queue';

import { type Session, SessionEndedError } from './session';

const RESOURCES = ['unlocks', 'favourites', 'profile', 'searchHistory'] as const;

export type SyncedResource = (typeof RESOURCES)[number];
export type ResourceSyncers = Record<SyncedResource, (userId: string) => Promise<void>>;

type Collaborators = {
  session: Session;
  offlineQueue: OfflineQueue;
  syncers: ResourceSyncers;
  reportError(error: unknown): void;
};

/** Keeps the device and the account equal. One request runs at a time, so replies never cross. */
export class AccountSync {
  readonly store = createStore(() => ({ isWaitingToRetry: false }));

  private readonly staleResources = new Set<SyncedResource>();
  private readonly task = new BackgroundTask(() => this.runSync());

  constructor(private readonly collaborators: Collaborators) {}

  start(): void {
    this.task.start();
    this.requestRefresh();
  }

  stop(): void {
    this.task.stop();
  }

  requestRefresh(): void {
    this.requestSync(...RESOURCES);
  }

  /** Sends the offline queue, and syncs `resources`. */
  requestSync(...resources: SyncedResource[]): void {
    resources.forEach((resource) => this.staleResources.add(resource));
    this.task.requestRun();
  }

  private async runSync(): Promise<TaskOutcome> {
    const { session, offlineQueue, reportError } = this.collaborators;
    this.store.setState({ isWaitingToRetry: false });
    const userId = session.getUserId();
    if (userId === null) return 'done';
    try {
      // Before the queue: the server accepts a comment on an exclusive work only once it is unlocked.
      await this.syncIfStale('unlocks', userId);
      const outcome = await offlineQueue.flush(userId);
      for (const resource of RESOURCES) await this.syncIfStale(resource, userId);
      return outcome;
    } catch (error) {
      if (error instanceof SessionEndedError) return 'done';
      if (!(error instanceof UnreachableApiError)) reportError(error);
      this.store.setState({ isWaitingToRetry: true });
      return 'retry';
    }
  }

  private async syncIfStale(resource: SyncedResource, userId: string): Promise<void> {
    if (!this.staleResources.delete(resource)) return;
    try {
      await this.collaborators.syncers[resource](userId);
    } catch (error) {
      // Repeating a refused request would not help, and would block the queue.
      if (error instanceof RefusedRequestError) return this.collaborators.reportError(error);
      this.staleResources.add(resource);
      throw error;
    }
  }
}
