import type { Favourite, Profile } from '@/types/account';

import type { FakeRequest } from './fake-api-server';

export type FakeAccount = {
  profile: Profile;
  password: string | null;
  /** The latest change to each artwork, by its id. */
  favouriteChanges: Map<string, { isSaved: boolean; changedAt: string }>;
  unlockTimesByArtworkId: Map<string, string>;
  /** The latest change to each query, by the query in lower case. */
  searchChanges: Map<string, { query: string; isDeleted: boolean; changedAt: string }>;
  blockedUserIds: Set<string>;
};

/** The accounts and tokens that the fake routes share. */
export class FakeAccounts {
  readonly accountsById = new Map<string, FakeAccount>();
  readonly userIdsByToken = new Map<string, string>();
  /** The last code that was mailed to each address. */
  readonly codesByEmail = new Map<string, string>();

  private issuedCount = 0;

  addAccount(profile: Profile, password: string | null = null): FakeAccount {
    const account: FakeAccount = {
      profile: { ...profile, hasPassword: password !== null },
      password,
      favouriteChanges: new Map(),
      unlockTimesByArtworkId: new Map(),
      searchChanges: new Map(),
      blockedUserIds: new Set(),
    };
    this.accountsById.set(profile.id, account);
    return account;
  }

  findByEmail(email: string): FakeAccount | undefined {
    return [...this.accountsById.values()].find(
      ({ profile }) => profile.email === email.toLowerCase(),
    );
  }

  findByRequest(request: FakeRequest): FakeAccount | undefined {
    return this.accountsById.get(this.userIdsByToken.get(getToken(request)) ?? '');
  }

  issueToken(userId: string): string {
    this.issuedCount += 1;
    const token = `token-${this.issuedCount}`;
    this.userIdsByToken.set(token, userId);
    return token;
  }

  issueCode(email: string): void {
    this.issuedCount += 1;
    this.codesByEmail.set(email.toLowerCase(), String(100_000 + this.issuedCount));
  }

  revokeAllTokens(): void {
    this.userIdsByToken.clear();
  }

  /** Newest first, including works that the account has not unlocked. */
  listFavourites(userId: string): Favourite[] {
    return [...(this.accountsById.get(userId)?.favouriteChanges ?? [])]
      .filter(([, { isSaved }]) => isSaved)
      .map(([artworkId, { changedAt }]) => ({ artworkId, createdAt: changedAt }))
      .sort((left, right) => right.createdAt.localeCompare(left.createdAt));
  }
}

export function getToken(request: FakeRequest): string {
  return request.getHeader('Authorization')?.replace('Bearer ', '') ?? '';
}
