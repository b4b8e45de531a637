import { HttpStatusCode } from 'axios';
import * as z from 'zod';

import type { Device } from '@/device/device';
import { RefusedRequestError, UnreachableApiError } from '@/lib/api/api-error';
import type { Profile } from '@/types/account';

import { getActiveProfile, GUEST_STATE } from './account-state';
import type { AccountStore } from './account-store';

const CREDENTIALS_KEY = 'session-credentials';

const credentialsSchema = z.object({ userId: z.string(), token: z.string() });

type Credentials = z.infer<typeof credentialsSchema>;

/** The user that a request was made for is no longer signed in. */
export class SessionEndedError extends Error {
  constructor() {
    super('The session of the requesting user has ended.');
  }
}

type Collaborators = {
  device: Pick<Device, 'secureStorage' | 'reportError'>;
  accountStore: AccountStore;
  /** Removes what other features hold for the user who is leaving. */
  clearUserData(userId: string): void;
  revokeToken(token: string): Promise<void>;
};

/** Who is signed in, and the only holder of their token. */
export class Session {
  /** Undefined until the keychain has been read, which launch does not wait for. */
  private credentials: Credentials | null | undefined;

  constructor(private readonly collaborators: Collaborators) {}

  getUserId(): string | null {
    return getActiveProfile(this.collaborators.accountStore.getState())?.id ?? null;
  }

  /** The iOS keychain outlives an uninstall, and the stored profile does not. */
  async deleteOrphanedToken(): Promise<void> {
    const { accountStore, device } = this.collaborators;
    if (!accountStore.getState().profile) await device.secureStorage.removeItem(CREDENTIALS_KEY);
  }

  async start(token: string, profile: Profile): Promise<void> {
    const { accountStore, device, clearUserData } = this.collaborators;
    const credentials = { userId: profile.id, token };
    await device.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
    this.credentials = credentials;

    const previousProfile = accountStore.getState().profile;
    const isSameUser = previousProfile?.id === profile.id;
    if (previousProfile && !isSameUser) clearUserData(previousProfile.id);
    await accountStore.commit(({ favourites }) => ({
      profile,
      isSessionExpired: false,
      favourites: isSameUser ? favourites : null,
    }));
  }

  /** Works offline too. The server's copy of the token then stays valid until it expires. */
  async signOut(): Promise<void> {
    const credentials = await this.readCredentials().catch(() => null);
    await this.end();
    if (credentials) this.collaborators.revokeToken(credentials.token).catch(() => {});
  }

  /** Removes the user's token, data and unsent actions from the device. */
  async end(): Promise<void> {
    const { accountStore, device, clearUserData } = this.collaborators;
    const { profile } = accountStore.getState();
    if (!profile) return;
    // First, so that no reply in flight can restore what is cleared below.
    this.credentials = null;
    const committed = accountStore.commit(({ queue }) => ({
      ...GUEST_STATE,
      queue: queue.filter(({ userId }) => userId !== profile.id),
    }));
    clearUserData(profile.id);
    await committed;
    await device.secureStorage.removeItem(CREDENTIALS_KEY).catch(device.reportError);
  }

  /**
   * Calls `sendRequest` with the token of `userId`. Rejects with SessionEndedError if that user is
   * not signed in, before or after the request. A 401 expires the session and keeps the queue.
   */
  async sendAs<Reply>(
    userId: string | null,
    sendRequest: (token: string) => Promise<Reply>,
  ): Promise<Reply> {
    const credentials = await this.readCredentials();
    if (userId === null || userId !== this.getUserId()) throw new SessionEndedError();
    if (credentials?.userId !== userId) return this.expire(userId);

    const reply = await sendRequest(credentials.token).catch((error: unknown) => {
      if (!(error instanceof RefusedRequestError)) throw error;
      if (this.credentials !== credentials) throw new SessionEndedError();
      if (error.status === HttpStatusCode.Unauthorized) return this.expire(userId);
      throw error;
    });
    if (this.credentials !== credentials) throw new SessionEndedError();
    return reply;
  }

  /** A rejection is not a sign-out: the keychain is locked until the phone's first unlock. */
  private async readCredentials(): Promise<Credentials | null> {
    if (this.credentials !== undefined) return this.credentials;
    const text = await this.collaborators.device.secureStorage
      .getItem(CREDENTIALS_KEY)
      .catch((error: unknown) => {
        throw new UnreachableApiError('The keychain could not be read.', { cause: error });
      });
    // A sign-in or sign-out during the read is newer than what was read.
    if (this.credentials === undefined) {
      this.credentials = text === null ? null : parseCredentials(text);
    }
    return this.credentials;
  }

  private async expire(userId: string): Promise<never> {
    await this.collaborators.accountStore.commitForUser(userId, () => ({ isSessionExpired: true }));
    throw new SessionEndedError();
  }
}

/** Null for a damaged value. The error is not reported, because its message may quote the token. */
function parseCredentials(text: string): Credentials | null {
  try {
    return credentialsSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
