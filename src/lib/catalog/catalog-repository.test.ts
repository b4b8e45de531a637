import { FakeApiServer } from '@tests/fakes/fake-api-server';
import { FakeDevice } from '@tests/fakes/fake-device';
import { buildCatalog, museum } from '@tests/fixtures/catalog';
import { buildArtwork } from '@tests/fixtures/records';
import { advanceTime, type RunningServices, startServices } from '@tests/support/start-services';

const RENAMED_MUSEUM = { ...museum, name: 'Renamed' };

function getState(app: RunningServices) {
  return app.catalogRepository.store.getState();
}

function truncateStoredFile(app: RunningServices, suffix: string) {
  const { files } = app.device.fileStorage;
  const path = [...files.keys()].find((name) => name.endsWith(suffix))!;
  files.set(path, files.get(path)!.split('\n')[0]!.slice(0, -1));
}

test('the catalogue is there after a restart without a connection', async () => {
  const app = await startServices();
  app.server.network = 'offline';

  const restartedApp = await app.restart();

  expect(getState(restartedApp).catalog?.tours).toEqual(app.server.catalog.tours);
});

test.each([
  [
    'returns to the foreground',
    (device: FakeDevice) => [false, true].forEach((value) => device.setForeground(value)),
  ],
  ['reconnects', (device: FakeDevice) => [false, true].forEach((value) => device.setOnline(value))],
])('syncs when the app %s', async (_, resumeApp) => {
  const app = await startServices();
  app.server.publishChanges({ museum: RENAMED_MUSEUM });

  resumeApp(app.device);
  await advanceTime();

  expect(getState(app).catalog?.museum.name).toBe('Renamed');
});

test('an unchanged catalogue still updates the last sync time', async () => {
  const app = await startServices();
  await advanceTime(60_000);

  await app.catalogRepository.syncCatalog();

  expect(getState(app).lastSyncedAt).toBe(Date.now());
});

test.each([
  ['a captive portal’s page', '<html>Sign in to Wi-Fi</html>'],
  ['a reply without tours', { ...buildCatalog({ revision: 'r2' }), tours: undefined }],
  ['a reply with a malformed artwork', { ...buildCatalog({ revision: 'r2' }), artworks: [{}] }],
])('%s never replaces the cache', async (_, body) => {
  const app = await startServices();
  app.server.replyOnce('GET /sync', { status: 200, body });
  await app.catalogRepository.syncCatalog();
  app.server.network = 'offline';

  expect(getState(await app.restart()).catalog?.revision).toBe('r1');
});

test('a delta adds, changes and removes records', async () => {
  const app = await startServices();
  const emptyLists = {
    exhibitions: [],
    events: [],
    outlets: [],
    tours: [],
    stops: [],
    artworks: [],
    mapPins: [],
  };
  const artworks = [
    buildArtwork({ id: 'added', title: 'Added' }),
    buildArtwork({ id: 'red-sails', title: 'Changed' }),
  ];
  app.server.publishDelta({
    ...buildCatalog({ ...emptyLists, revision: 'r2', artworks }),
    baseRevision: 'r1',
    removedIds: { ...emptyLists, artworks: ['cat'], events: ['ink-class'] },
  });
  await app.catalogRepository.syncCatalog();
  app.server.network = 'offline';

  const { catalog, artworkIndex } = getState(await app.restart());

  expect(artworkIndex?.artworks).toEqual(artworks);
  expect(catalog).toMatchObject({ events: [], tours: app.server.catalog.tours });
});

test('an app killed between the two files of a sync keeps the whole previous catalogue', async () => {
  const app = await startServices();
  app.server.publishChanges({ museum: RENAMED_MUSEUM, artworks: [] });
  app.device.fileStorage.remainingWriteCount = 1;
  await app.catalogRepository.syncCatalog();
  app.server.network = 'offline';

  const { catalog, artworkIndex } = getState(await app.restart());

  expect([catalog?.revision, artworkIndex?.artworks.length]).toEqual(['r1', 2]);
});

test('a full disk is named as the cause of a failed sync', async () => {
  const device = new FakeDevice();
  device.fileStorage.remainingWriteCount = 0;

  expect(getState(await startServices(device)).syncFailure).toBe('storage');
});

test.each(['.core.json', '.artworks.jsonl'])(
  'a full sync repairs a truncated %s file',
  async (suffix) => {
    const app = await startServices();
    truncateStoredFile(app, suffix);

    const { catalog, artworkIndex } = getState(await app.restart());

    expect([catalog?.revision, artworkIndex?.artworks.length]).toEqual(['r1', 2]);
  },
);

test('a catalogue of 27,000 artworks survives a restart', async () => {
  const template = buildArtwork({ id: '', title: 'Untitled' });
  const artworks = Array.from({ length: 27_000 }, (_, index) => ({ ...template, id: `${index}` }));
  const app = await startServices(new FakeDevice(new FakeApiServer(buildCatalog({ artworks }))));
  await advanceTime(1000);
  app.server.network = 'offline';

  const restartedApp = await app.restart();
  await advanceTime(1000);

  expect(getState(restartedApp).artworkIndex?.artworks).toHaveLength(27_000);
});
