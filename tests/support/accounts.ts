import { type AppServices, loadAppServices } from '@/providers/app-services';
import type { Profile } from '@/types/account';

import { advanceTime } from './start-services';
import { FakeApiServer } from '../fakes/fake-api-server';
import { FakeDevice } from '../fakes/fake-device';
import { member, PASSWORD, visitor } from '../fixtures/accounts';

/** A server on which `visitor` and `member` have accounts. */
export function createServerWithAccounts(): FakeApiServer {
  const server = new FakeApiServer();
  [visitor, member].forEach((profile) => server.accounts.addAccount(profile, PASSWORD));
  return server;
}

/** A phone on which `profile` signed in before this launch. */
export async function createSignedInDevice(
  profile: Profile = visitor,
  server = createServerWithAccounts(),
): Promise<FakeDevice> {
  const device = new FakeDevice(server);
  const { session } = await loadAppServices(device);
  await session.start(server.accounts.issueToken(profile.id), profile);
  return device;
}

/** Signs in without the forms, and lets the first sync finish. */
export async function startSession(
  { session, server }: Pick<AppServices, 'session'> & { server: FakeApiServer },
  profile: Profile,
): Promise<void> {
  await session.start(server.accounts.issueToken(profile.id), profile);
  await advanceTime();
}

export function listFavouriteIds({ accounts }: FakeApiServer, profile = visitor): string[] {
  return accounts.listFavourites(profile.id).map(({ artworkId }) => artworkId);
}

/** Oldest first, without deleted comments. */
export function listCommentBodies({ comments }: FakeApiServer): string[] {
  return comments.filter(({ status }) => status !== 'deleted').map(({ body }) => body);
}
