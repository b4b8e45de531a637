import { listFavourites } from '@/lib/account/account-state';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/api-client';
import { buildRefusal } from '@tests/fakes/fake-api-server';
import { FILTERED_WORD } from '@tests/fakes/fake-comment-routes';
import { FakeDevice } from '@tests/fakes/fake-device';
import { member, visitor } from '@tests/fixtures/accounts';
import { EXCLUSIVE_CODE, NOW } from '@tests/fixtures/catalog';
import {
  createServerWithAccounts,
  createSignedInDevice,
  listCommentBodies,
  listFavouriteIds,
  startSession,
} from '@tests/support/accounts';
import { advanceTime, type RunningServices, startServices } from '@tests/support/start-services';

import { MAX_QUEUED_ACTION_COUNT, QueueFullError } from './offline-queue';

const ARTWORK_ID = 'red-sails';
const RETRY_DELAY_MS = 5000;

async function startOffline(): Promise<RunningServices> {
  const app = await startServices(await createSignedInDevice());
  app.device.setOnline(false);
  return app;
}

async function reconnect({ device }: RunningServices, durationMs = 0): Promise<void> {
  await advanceTime();
  device.setOnline(true);
  await advanceTime(durationMs);
}

function getQueue({ accountStore }: RunningServices) {
  return accountStore.getState().queue;
}

test('an action is in storage before any screen is told', async () => {
  const app = await startOffline();
  const storedTexts: unknown[] = [];
  app.accountStore.store.subscribe(() =>
    storedTexts.push(app.device.keyValueStorage.values.get('account')),
  );

  await app.offlineQueue.postComment(ARTWORK_ID, 'Stored first');

  expect(storedTexts).toEqual([expect.stringContaining('Stored first')]);
});

test('actions are sent in order', async () => {
  const app = await startOffline();
  await app.offlineQueue.postComment(ARTWORK_ID, 'First');
  await app.offlineQueue.setFavourite(ARTWORK_ID, true);

  await reconnect(app);

  expect(
    app.server.requests.map(({ route }) => route).filter((route) => /^PUT \/fav|^POST/.test(route)),
  ).toEqual(['POST /artworks/red-sails/comments', 'PUT /favourites']);
});

test('comments on one artwork keep their order across the 30 s waits', async () => {
  const app = await startOffline();
  for (const body of ['First', 'Second', 'Third'])
    await app.offlineQueue.postComment(ARTWORK_ID, body);

  await reconnect(app, 60_000);

  expect(listCommentBodies(app.server)).toEqual(['First', 'Second', 'Third']);
});

test('a call over 15 s stays in the queue and is retried', async () => {
  const app = await startServices(await createSignedInDevice());
  app.server.delayMs = REQUEST_TIMEOUT_MS + 1;
  await app.offlineQueue.postComment(ARTWORK_ID, 'Slow');
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(getQueue(app)).toHaveLength(1);

  app.server.delayMs = 0;
  await advanceTime(RETRY_DELAY_MS);

  expect(listCommentBodies(app.server)).toEqual(['Slow']);
});

test('a captive portal’s reply does not count as delivery', async () => {
  const app = await startServices(await createSignedInDevice());
  app.server.network = 'captivePortal';

  await app.offlineQueue.postComment(ARTWORK_ID, 'Behind a portal');
  await advanceTime();

  expect(getQueue(app)).toHaveLength(1);
});

test('a refused comment does not block the rest', async () => {
  const app = await startOffline();
  await app.offlineQueue.postComment(ARTWORK_ID, FILTERED_WORD);
  await app.offlineQueue.postComment(ARTWORK_ID, 'Accepted');

  await reconnect(app);

  expect(listCommentBodies(app.server)).toEqual(['Accepted']);
});

test('a comment that waits out a 429 does not block a favourite', async () => {
  const app = await startOffline();
  app.server.replyOnce(
    'POST /artworks/red-sails/comments',
    buildRefusal(429, 'comment_too_soon', 30),
  );
  await app.offlineQueue.postComment(ARTWORK_ID, 'Waiting');
  await app.offlineQueue.setFavourite(ARTWORK_ID, true);

  await reconnect(app);

  expect(listFavouriteIds(app.server)).toEqual([ARTWORK_ID]);
  expect(listCommentBodies(app.server)).toEqual([]);
});

test('a refused favourite is dropped, and the visitor is told', async () => {
  const app = await startOffline();
  app.server.replyOnce('PUT /favourites', buildRefusal(422, 'invalid_request'));
  await app.offlineQueue.setFavourite(ARTWORK_ID, true);

  await reconnect(app);

  expect(getQueue(app)).toEqual([]);
  expect(app.toastStore.getState().toast?.title).toBe('A favourite couldn’t be saved');
});

test('deleting a pending comment also deletes the copy whose reply was lost', async () => {
  const app = await startServices(await createSignedInDevice());
  app.server.network = 'repliesLost';
  await app.offlineQueue.postComment(ARTWORK_ID, 'Received');
  await advanceTime();
  app.server.network = 'online';

  await app.offlineQueue.deleteComment(ARTWORK_ID, getQueue(app)[0]!.id);
  await advanceTime();

  expect(app.server.comments).toMatchObject([{ body: 'Received', status: 'deleted' }]);
});

test('a comment on a work that was unlocked offline is sent after the unlock', async () => {
  const app = await startOffline();
  app.unlocksStore.setState({
    unlocks: [{ artworkId: 'cat', unlockedAt: NOW.toISOString(), code: EXCLUSIVE_CODE }],
  });
  await app.offlineQueue.postComment('cat', 'Found him');

  await reconnect(app);

  expect(listCommentBodies(app.server)).toEqual(['Found him']);
});

test('a removal is dated after the favourite, although the phone’s clock is behind', async () => {
  const app = await startOffline();
  const createdAt = '2027-01-11T11:05:00.000Z';
  await app.accountStore.commit(() => ({ favourites: [{ artworkId: ARTWORK_ID, createdAt }] }));

  await app.offlineQueue.setFavourite(ARTWORK_ID, false);

  expect(Date.parse(getQueue(app)[0]!.createdAt)).toBeGreaterThan(Date.parse(createdAt));
});

test('a full queue refuses another action', async () => {
  const app = await startOffline();
  for (let index = 0; index < MAX_QUEUED_ACTION_COUNT; index += 1) {
    await app.offlineQueue.setFavourite(`artwork-${index}`, true);
  }

  await expect(app.offlineQueue.postComment(ARTWORK_ID, 'One more')).rejects.toThrow(
    QueueFullError,
  );
});

describe('after a 401', () => {
  async function expireWithQueuedComment(): Promise<RunningServices> {
    const app = await startServices(await createSignedInDevice());
    app.server.accounts.revokeAllTokens();
    await app.offlineQueue.postComment(ARTWORK_ID, 'By Sam');
    await advanceTime();
    return app.restart();
  }

  test('the queue is never sent as another user', async () => {
    const app = await expireWithQueuedComment();

    await startSession(app, member);
    await advanceTime(600_000);

    expect(app.server.comments).toEqual([]);
  });

  test('the queue is kept for its user, even while another signs in and out', async () => {
    const app = await expireWithQueuedComment();
    await startSession(app, member);
    await app.session.signOut();

    await startSession(app, visitor);

    expect(app.server.comments).toMatchObject([{ body: 'By Sam', userId: visitor.id }]);
  });
});

test('killing the app at any point of a flush loses and duplicates nothing', async () => {
  const app = await startOffline();
  await app.offlineQueue.postComment(ARTWORK_ID, 'First');
  await app.offlineQueue.setFavourite(ARTWORK_ID, true);
  await app.offlineQueue.postComment(ARTWORK_ID, 'Second');

  // Just before a write, the server is one step ahead of storage. That is the state that a kill leaves.
  const killedDevices: FakeDevice[] = [];
  const { keyValueStorage } = app.device;
  const writeItem = keyValueStorage.setItem.bind(keyValueStorage);
  jest.spyOn(keyValueStorage, 'setItem').mockImplementation(async (key, value) => {
    if (key === 'account') killedDevices.push(new FakeDevice(copyServer(app), app.device));
    await writeItem(key, value);
  });
  await reconnect(app, 30_000);
  expect(killedDevices.length).toBeGreaterThanOrEqual(4);

  for (const device of killedDevices) {
    const relaunched = await startServices(device);
    await advanceTime(30_000);

    expect(listCommentBodies(device.server)).toEqual(['First', 'Second']);
    expect(listFavouriteIds(device.server)).toEqual([ARTWORK_ID]);
    expect(listFavourites(relaunched.accountStore.getState())).toEqual([
      { artworkId: ARTWORK_ID, isPending: false },
    ]);
    expect(getQueue(relaunched)).toEqual([]);
  }
});

/** A separate server with the tokens, favourites and comments that `server` has now. */
function copyServer({ server }: RunningServices) {
  const copy = createServerWithAccounts();
  copy.comments.push(...server.comments);
  server.accounts.userIdsByToken.forEach((userId, token) =>
    copy.accounts.userIdsByToken.set(token, userId),
  );
  const { favouriteChanges } = server.accounts.accountsById.get(visitor.id)!;
  copy.accounts.accountsById.get(visitor.id)!.favouriteChanges = new Map(favouriteChanges);
  return copy;
}
