import { addSearchEntry } from '@/lib/search/search-history';
import { FakeDevice } from '@tests/fakes/fake-device';
import { member, visitor } from '@tests/fixtures/accounts';
import { EXCLUSIVE_CODE, NOW } from '@tests/fixtures/catalog';
import {
  createServerWithAccounts,
  createSignedInDevice,
  listFavouriteIds,
  startSession,
} from '@tests/support/accounts';
import { advanceTime, type RunningServices, startServices } from '@tests/support/start-services';

function addSearch({ searchHistoryStore }: RunningServices, query: string): void {
  searchHistoryStore.setState((history) => addSearchEntry(history, query, new Date()));
}

function dumpStorage({ device }: RunningServices): string {
  return [...device.keyValueStorage.values.values()].join();
}

test('the token is stored only in the keychain', async () => {
  const app = await startServices(await createSignedInDevice());
  const [token = ''] = app.server.accounts.userIdsByToken.keys();

  expect([...app.device.secureStorage.values.values()].join()).toContain(token);
  expect(dumpStorage(app)).not.toContain(token);
});

test('a locked keychain is not a sign-out, and sending resumes once it is unlocked', async () => {
  const device = await createSignedInDevice();
  const readItem = jest
    .spyOn(device.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Locked.'));
  const app = await startServices(device);
  await app.offlineQueue.setFavourite('red-sails', true);
  await advanceTime();
  expect(app.session.getUserId()).toBe(visitor.id);

  readItem.mockRestore();
  await advanceTime(60_000);

  expect(listFavouriteIds(app.server)).toEqual(['red-sails']);
});

test.each(['{"userId":', '{"token":7}'])(
  'the damaged keychain value %s signs the visitor out',
  async (storedText) => {
    const device = await createSignedInDevice();
    const { values } = device.secureStorage;
    values.forEach((_text, key) => values.set(key, storedText));

    const { session } = await startServices(device);

    expect(session.getUserId()).toBeNull();
  },
);

test('launch does not wait for the keychain', async () => {
  const device = await createSignedInDevice();
  jest.spyOn(device.secureStorage, 'getItem').mockReturnValue(new Promise(() => {}));

  const { session } = await startServices(device);

  expect(session.getUserId()).toBe(visitor.id);
});

test('a token that outlived an uninstall is deleted', async () => {
  const device = await createSignedInDevice();
  device.keyValueStorage.values.clear();

  await startServices(device);

  expect(device.secureStorage.values.size).toBe(0);
});

test('a backup restored without its token asks for a new sign-in', async () => {
  const device = await createSignedInDevice();
  device.secureStorage.values.clear();

  const { accountStore } = await startServices(device);

  expect(accountStore.getState().isSessionExpired).toBe(true);
});

test('signing out offline removes the user’s data from the device', async () => {
  const app = await startServices(await createSignedInDevice());
  await app.offlineQueue.setFavourite('red-sails', true);
  addSearch(app, 'private search');
  await advanceTime();
  app.device.setOnline(false);
  await app.offlineQueue.postComment('red-sails', 'Unsent comment');

  await app.session.signOut();

  expect(dumpStorage(app)).not.toMatch(/sam@|red-sails|private search|Unsent comment/);
  expect(app.device.secureStorage.values.size).toBe(0);
});

test('signing out removes the assistant’s conversation and draft', async () => {
  const app = await startServices(await createSignedInDevice());
  await app.chat.sendQuestion('Private question');
  app.chatDraftStore.setState({ text: 'Private draft' });

  await app.session.signOut();

  expect(dumpStorage(app)).not.toContain('Private');
});

test('signing in keeps a guest’s conversation with the assistant', async () => {
  const app = await startServices(new FakeDevice(createServerWithAccounts()));
  await app.chat.sendQuestion('Where can I eat?');

  await startSession(app, visitor);

  expect(app.chatHistoryStore.getState().messages).toHaveLength(1);
});

test('signing out keeps only the unlocks that were scanned on this device', async () => {
  const app = await startServices(await createSignedInDevice());
  const scanned = { artworkId: 'cat', unlockedAt: NOW.toISOString(), code: EXCLUSIVE_CODE };
  app.unlocksStore.setState({ unlocks: [scanned, { ...scanned, artworkId: 'owl', code: null }] });

  await app.session.signOut();

  expect(app.unlocksStore.getState().unlocks).toEqual([scanned]);
});

test('a reply that arrives after signing out restores nothing', async () => {
  const app = await startServices(await createSignedInDevice());
  app.server.delayMs = 1000;
  addSearch(app, 'private search');
  await advanceTime();

  await app.session.signOut();
  await advanceTime(10_000);

  expect(app.searchHistoryStore.getState().entries).toEqual([]);
  expect(app.accountStore.getState().isSessionExpired).toBe(false);
});

test('the searches of a user whose session expired do not reach the next user', async () => {
  const app = await startServices(await createSignedInDevice());
  app.server.accounts.revokeAllTokens();
  addSearch(app, 'private search');
  await advanceTime();

  await startSession(app, member);

  expect(app.server.accounts.accountsById.get(member.id)?.searchChanges.size).toBe(0);
});
