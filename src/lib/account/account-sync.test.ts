import { addSearchEntry, deleteSearchEntries } from '@/lib/search/search-history';
import { FakeDevice } from '@tests/fakes/fake-device';
import { visitor } from '@tests/fixtures/accounts';
import { EXCLUSIVE_CODE, NOW } from '@tests/fixtures/catalog';
import { createServerWithAccounts, startSession } from '@tests/support/accounts';
import { advanceTime, type RunningServices, startServices } from '@tests/support/start-services';

async function startTwoGuests(): Promise<[RunningServices, RunningServices]> {
  const server = createServerWithAccounts();
  return [await startServices(new FakeDevice(server)), await startServices(new FakeDevice(server))];
}

async function addSearch({ searchHistoryStore }: RunningServices, query: string): Promise<void> {
  searchHistoryStore.setState((history) => addSearchEntry(history, query, new Date()));
  await advanceTime(1);
}

async function deleteSearch({ searchHistoryStore }: RunningServices, query: string): Promise<void> {
  searchHistoryStore.setState((history) => deleteSearchEntries(history, [query], new Date()));
  await advanceTime();
}

async function resumeApp({ device }: RunningServices): Promise<void> {
  device.setForeground(false);
  device.setForeground(true);
  await advanceTime();
}

function listQueries({ searchHistoryStore }: RunningServices): string[] {
  return searchHistoryStore.getState().entries.map(({ query }) => query);
}

test('signing in brings a guest’s unlock to the other device', async () => {
  const [phone, tablet] = await startTwoGuests();
  const unlock = { artworkId: 'cat', unlockedAt: NOW.toISOString(), code: EXCLUSIVE_CODE };
  phone.unlocksStore.setState({ unlocks: [unlock] });

  await startSession(phone, visitor);
  await startSession(tablet, visitor);

  expect(tablet.unlocksStore.getState().unlocks).toEqual([{ ...unlock, code: null }]);
});

test('signing in merges the search histories, newest first', async () => {
  const [phone, tablet] = await startTwoGuests();
  await addSearch(tablet, 'lantern');
  await addSearch(phone, 'sails');

  await startSession(phone, visitor);
  await startSession(tablet, visitor);

  expect(listQueries(tablet)).toEqual(['sails', 'lantern']);
});

test('a deleted search does not come back from the other device', async () => {
  const [phone, tablet] = await startTwoGuests();
  await addSearch(phone, 'sails');
  await startSession(phone, visitor);
  await startSession(tablet, visitor);

  await deleteSearch(phone, 'sails');
  await resumeApp(tablet);
  await resumeApp(phone);

  expect([listQueries(phone), listQueries(tablet)]).toEqual([[], []]);
});

test('the text of a search that a guest deleted does not stay on the device', async () => {
  const phone = await startServices();
  await addSearch(phone, 'private search');

  await deleteSearch(phone, 'private search');

  expect(phone.device.keyValueStorage.values.get('search-history')).not.toContain('private');
});

test('a search made during a sync is not overwritten by its reply', async () => {
  const [phone] = await startTwoGuests();
  await startSession(phone, visitor);
  phone.server.delayMs = 1000;

  await addSearch(phone, 'sails');
  await addSearch(phone, 'lantern');
  await advanceTime(5000);

  expect(listQueries(phone)).toEqual(['lantern', 'sails']);
});

test('a device that is in sync makes no more requests', async () => {
  const [phone] = await startTwoGuests();
  await addSearch(phone, 'sails');
  await startSession(phone, visitor);
  const requestCount = phone.server.requests.length;

  await advanceTime(600_000);

  expect(phone.server.requests).toHaveLength(requestCount);
});
