import pLimit from 'p-limit';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Device } from '@/device/device';

import { type AccountState, accountStateSchema, GUEST_STATE } from './account-state';

const STORAGE_KEY = 'account';
const VERSION = 1;

const storedValueSchema = z.object({ version: z.literal(VERSION), state: accountStateSchema });

/**
 * Unlike zustand's `persist`, this writes first and notifies afterwards, so that no screen shows
 * an action that a crash could lose. One value holds the whole state, so each commit is atomic.
 */
export class AccountStore {
  readonly store = createStore<AccountState>(() => GUEST_STATE);

  private readonly runSerially = pLimit(1);

  constructor(private readonly device: Pick<Device, 'keyValueStorage' | 'reportError'>) {}

  /** A damaged value is reported and gives `GUEST_STATE`. */
  async loadStoredState(): Promise<void> {
    try {
      const text = await this.device.keyValueStorage.getItem(STORAGE_KEY);
      if (text !== null) this.store.setState(storedValueSchema.parse(JSON.parse(text)).state);
    } catch (error) {
      this.device.reportError(error);
    }
  }

  getState(): AccountState {
    return this.store.getState();
  }

  /** Rejects, and changes nothing, if `getChanges` throws or the write fails. */
  commit(getChanges: (state: AccountState) => Partial<AccountState>): Promise<void> {
    return this.runSerially(async () => {
      const state = { ...this.getState(), ...getChanges(this.getState()) };
      const text = JSON.stringify({ version: VERSION, state });
      await this.device.keyValueStorage.setItem(STORAGE_KEY, text);
      this.store.setState(state);
    });
  }

  /** Like `commit`, but changes nothing if `userId` has signed out in the meantime. */
  commitForUser(
    userId: string,
    getChanges: (state: AccountState) => Partial<AccountState>,
  ): Promise<void> {
    return this.commit((state) => (state.profile?.id === userId ? getChanges(state) : {}));
  }
}
