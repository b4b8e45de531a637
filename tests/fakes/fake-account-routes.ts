import { type FakeAccount, type FakeAccounts, getToken } from './fake-accounts';
import type { FakeApiServer, FakeRequest } from './fake-api-server';
import { buildRefusal, buildReply, type FakeReply, NO_CONTENT, type Schemas } from './fake-replies';
import { hashText } from '../fixtures/media';

const COMMON_PASSWORD = 'password123';
const MAX_SEARCH_ENTRY_COUNT = 20;

type AccountRoute = (
  server: FakeApiServer,
  account: FakeAccount,
  request: FakeRequest,
) => FakeReply;

export function handleAccountRoute(
  server: FakeApiServer,
  request: FakeRequest,
): FakeReply | undefined {
  const handleRoute = ACCOUNT_ROUTES[request.route];
  if (!handleRoute) return handleSignInRoute(server.accounts, request);
  const account = server.accounts.findByRequest(request);
  return account ? handleRoute(server, account, request) : buildRefusal(401, 'unauthenticated');
}

function handleSignInRoute(
  accounts: FakeAccounts,
  { route, body }: FakeRequest,
): FakeReply | undefined {
  const startSession = ({ profile }: FakeAccount, isNewAccount: boolean) =>
    buildReply<'SignInResult'>({
      token: accounts.issueToken(profile.id),
      user: profile,
      isNewAccount,
    });

  switch (route) {
    case 'POST /auth/code/request':
      accounts.issueCode((body as Schemas['CodeRequest']).email);
      return buildReply<'CodeRequestResult'>({ expiresInSec: 600, resendAfterSec: 30 });
    case 'POST /auth/code/verify': {
      const { email: typedEmail, code } = body as Schemas['CodeVerification'];
      const email = typedEmail.toLowerCase();
      if (accounts.codesByEmail.get(email) !== code) return buildRefusal(400, 'invalid_code');
      accounts.codesByEmail.delete(email);
      const existingAccount = accounts.findByEmail(email);
      if (existingAccount) return startSession(existingAccount, false);
      const createdAt = new Date().toISOString();
      const fields = { displayName: 'Visitor', hasPassword: false, membership: null };
      return startSession(
        accounts.addAccount({ id: hashText(email), email, createdAt, ...fields }),
        true,
      );
    }
    case 'POST /auth/password': {
      const { email, password } = body as Schemas['PasswordCredentials'];
      const account = accounts.findByEmail(email);
      if (account?.password !== password) return buildRefusal(400, 'invalid_credentials');
      return startSession(account, false);
    }
    default:
      return undefined;
  }
}

const ACCOUNT_ROUTES: Record<string, AccountRoute | undefined> = {
  'POST /auth/sign-out'({ accounts }, _account, request) {
    accounts.userIdsByToken.delete(getToken(request));
    return NO_CONTENT;
  },

  'GET /me': (_server, { profile }) => buildReply<'Profile'>(profile),

  'PATCH /me'(_server, account, { body }) {
    account.profile = { ...account.profile, ...(body as Schemas['ProfileUpdate']) };
    return buildReply<'Profile'>(account.profile);
  },

  'PUT /me/password'(_server, account, { body }) {
    const { password } = body as Schemas['PasswordUpdate'];
    if (password === COMMON_PASSWORD) return buildRefusal(422, 'password_too_common');
    account.password = password;
    account.profile = { ...account.profile, hasPassword: true };
    return NO_CONTENT;
  },

  'DELETE /me'({ accounts, comments }, { profile }, { query }) {
    accounts.accountsById.delete(profile.id);
    for (const comment of comments.filter(({ userId }) => userId === profile.id)) {
      Object.assign(comment, { userId: null, displayName: 'Former visitor' });
      if (query.deleteComments) comment.status = 'deleted';
    }
    return NO_CONTENT;
  },

  'GET /favourites': (server, account) => listFavourites(server, account),

  'PUT /favourites'(server, account, { body }) {
    for (const { artworkId, isSaved, changedAt } of (body as Schemas['FavouriteChanges']).changes) {
      const change = { isSaved, changedAt: clampTime(changedAt) };
      const previousTime = account.favouriteChanges.get(artworkId)?.changedAt ?? '';
      if (change.changedAt >= previousTime) account.favouriteChanges.set(artworkId, change);
    }
    return listFavourites(server, account);
  },

  'PUT /unlocks'({ catalog }, { unlockTimesByArtworkId }, { body }) {
    for (const { code, unlockedAt } of (body as Schemas['UnlockProofs']).unlocks) {
      const artwork = catalog.artworks.find(({ qrCodeHash }) => qrCodeHash === hashText(code));
      if (artwork) unlockTimesByArtworkId.set(artwork.id, unlockedAt);
    }
    return buildReply<'UnlockList'>({
      unlocks: [...unlockTimesByArtworkId].map(([artworkId, unlockedAt]) => ({
        artworkId,
        unlockedAt,
      })),
    });
  },

  'PUT /search-history'(_server, { searchChanges }, { body }) {
    const { entries, deletions } = body as Schemas['SearchHistory'];
    for (const change of [
      ...entries.map(({ query, createdAt }) => ({ query, isDeleted: false, changedAt: createdAt })),
      ...deletions.map(({ query, deletedAt }) => ({
        query,
        isDeleted: true,
        changedAt: deletedAt,
      })),
    ]) {
      const key = change.query.toLowerCase();
      const previousTime = searchChanges.get(key)?.changedAt ?? '';
      const winsTie = change.isDeleted && change.changedAt === previousTime;
      if (change.changedAt > previousTime || winsTie) searchChanges.set(key, change);
    }
    const changes = [...searchChanges.values()].sort((left, right) =>
      right.changedAt.localeCompare(left.changedAt),
    );
    return buildReply<'SearchEntryList'>({
      entries: changes
        .filter(({ isDeleted }) => !isDeleted)
        .slice(0, MAX_SEARCH_ENTRY_COUNT)
        .map(({ query, changedAt }) => ({ query, createdAt: changedAt })),
    });
  },
};

/** Whether the work is public, unlocked by `account`, or has the scanned `code`. */
export function canOpenArtwork(
  { catalog }: FakeApiServer,
  artworkId: string,
  account: FakeAccount | undefined,
  code = '',
): boolean {
  const artwork = catalog.artworks.find(({ id }) => id === artworkId);
  if (!artwork) return false;
  const isUnlocked = account?.unlockTimesByArtworkId.has(artworkId) ?? false;
  return !artwork.exclusive || isUnlocked || artwork.qrCodeHash === hashText(code);
}

function listFavourites(server: FakeApiServer, account: FakeAccount): FakeReply {
  const favourites = server.accounts
    .listFavourites(account.profile.id)
    .filter(({ artworkId }) => canOpenArtwork(server, artworkId, account));
  return buildReply<'FavouriteList'>({ favourites });
}

function clampTime(time: string): string {
  return new Date(Math.min(Date.parse(time), Date.now())).toISOString();
}
