import { listTourFiles, sumByteCounts } from '@/lib/media/media-file';
import { STALL_TIMEOUT_MS } from '@/lib/media/media-library';
import { harbourTour, kidsTour, toTourLists } from '@tests/fixtures/catalog';
import { buildStop, buildTourContent } from '@tests/fixtures/records';
import { advanceTime, type RunningServices, startServices } from '@tests/support/start-services';

import { FREE_SPACE_MARGIN_BYTES } from './download-manager';

const ALL_RETRIES_MS = 7000;
const [firstStop, ...otherStops] = harbourTour.stops;
const updatedTour = buildTourContent(harbourTour.tour, [
  buildStop({ labelNumber: 101, title: 'New welcome' }),
  ...otherStops,
]);
const firstRecordingPath = firstStop!.mediaUrl.slice(1);

let app: RunningServices;

beforeEach(async () => {
  app = await startServices();
  app.server.mediaRequestUrls.length = 0;
});

function getDownload(tourId = harbourTour.tour.id) {
  return app.downloadsStore.getState().downloads[tourId];
}

async function downloadTour(content = harbourTour, durationMs = 0) {
  app.downloadManager.requestDownload(content);
  await advanceTime(durationMs);
}

async function publishTour(content = updatedTour) {
  app.server.mediaRequestUrls.length = 0;
  app.server.publishChanges(toTourLists([content]));
  await app.catalogRepository.syncCatalog();
  await advanceTime();
}

test('a finished download has every file of the tour', async () => {
  await downloadTour();

  expect(getDownload()?.state).toBe('done');
  expect(listTourFiles(harbourTour).filter((file) => !app.mediaLibrary.hasFile(file))).toEqual([]);
});

test('a second tour is queued behind the first', async () => {
  app.server.delayMs = 100;
  await downloadTour();
  await downloadTour(kidsTour);

  expect([getDownload()?.state, getDownload(kidsTour.tour.id)?.state]).toEqual([
    'downloading',
    'queued',
  ]);
});

test('fetches four files at a time', async () => {
  app.server.delayMs = 100;

  await downloadTour();

  expect(app.device.fileStorage.activeDownloadCount).toBe(4);
});

test('progress counts the bytes that are stored', async () => {
  app.server.delayMs = 100;

  await downloadTour(harbourTour, 100);

  const storedFiles = listTourFiles(harbourTour).filter((file) => app.mediaLibrary.hasFile(file));
  expect(app.downloadManager.progressStore.getState()[harbourTour.tour.id]).toBe(
    sumByteCounts(storedFiles),
  );
});

test.each([
  [-1, undefined],
  [0, 'done'],
])(
  'with %i bytes more than its size plus 50 MB, the state is %s',
  async (spareByteCount, expectedState) => {
    const requiredByteCount = sumByteCounts(listTourFiles(harbourTour)) + FREE_SPACE_MARGIN_BYTES;
    app.device.fileStorage.freeByteCount = requiredByteCount + spareByteCount;

    await downloadTour();

    expect(getDownload()?.state).toBe(expectedState);
  },
);

test('retries a file 3 times, and then fails', async () => {
  app.server.network = 'offline';

  await downloadTour(harbourTour, ALL_RETRIES_MS);

  expect(app.server.mediaRequestUrls.filter((url) => url === firstStop!.mediaUrl)).toHaveLength(4);
  expect(getDownload()?.state).toBe('failed');
});

test('a stalled connection is retried', async () => {
  app.server.delayMs = 10 * STALL_TIMEOUT_MS;
  await downloadTour();
  app.server.delayMs = 0;

  await advanceTime(STALL_TIMEOUT_MS + ALL_RETRIES_MS);

  expect(getDownload()?.state).toBe('done');
});

test('a captive portal’s page is never stored as a media file', async () => {
  app.server.network = 'captivePortal';

  await downloadTour(harbourTour, ALL_RETRIES_MS);

  expect([...app.device.fileStorage.files.values()].join()).not.toContain('<html>');
});

test('cancelling leaves no file of the tour behind', async () => {
  const pathsBefore = [...app.device.fileStorage.files.keys()];
  app.server.delayMs = 100;
  await downloadTour(harbourTour, 150);

  app.downloadManager.cancelDownload(harbourTour.tour.id);
  await advanceTime(1000);

  expect([...app.device.fileStorage.files.keys()]).toEqual(pathsBefore);
});

test('continues after a restart without fetching finished files', async () => {
  app.server.delayMs = 100;
  await downloadTour(harbourTour, 150);
  app.server.delayMs = 0;

  app = await app.restart();

  expect(getDownload()?.state).toBe('done');
  expect(app.server.mediaRequestUrls.filter((url) => url === firstStop!.mediaUrl)).toHaveLength(1);
});

test('a truncated file is fetched again at launch', async () => {
  await downloadTour();
  app.device.fileStorage.files.set(firstRecordingPath, 'rec');

  app = await app.restart();

  expect(app.device.fileStorage.files.get(firstRecordingPath)).toBe('recording of Welcome');
});

test('an update fetches no file that it already has', async () => {
  await downloadTour();

  await publishTour();

  const oldUrls = listTourFiles(harbourTour).map((file) => file.url);
  expect(getDownload()?.installed).toEqual(updatedTour);
  expect(app.server.mediaRequestUrls.filter((url) => oldUrls.includes(url))).toEqual([]);
});

test('an update of text alone makes no request', async () => {
  await downloadTour();

  await publishTour({ ...harbourTour, tour: { ...harbourTour.tour, summary: 'Rewritten.' } });

  expect(app.server.mediaRequestUrls).toEqual([]);
});

test('a finished update deletes the files that it replaced', async () => {
  await downloadTour();

  await publishTour();

  expect(app.device.fileStorage.files.has(firstRecordingPath)).toBe(false);
});

test('a failed update keeps the old stops and files, and says that it failed', async () => {
  await downloadTour();
  const missingStop = { ...firstStop!, mediaUrl: '/media/absent.m4a' };

  await publishTour(buildTourContent(harbourTour.tour, [missingStop, ...otherStops]));
  await advanceTime(ALL_RETRIES_MS);

  expect(getDownload()).toMatchObject({ state: 'failed', installed: harbourTour });
  expect(app.device.fileStorage.files.has(firstRecordingPath)).toBe(true);
});

test('a file that two tours share is fetched once, and outlives the first of them', async () => {
  await downloadTour();
  await downloadTour(buildTourContent({ id: 'other', title: 'Other' }, [firstStop!]));

  app.downloadManager.removeDownload(harbourTour.tour.id);
  await advanceTime();

  expect(app.server.mediaRequestUrls.filter((url) => url === firstStop!.mediaUrl)).toHaveLength(1);
  expect(app.device.fileStorage.files.has(firstRecordingPath)).toBe(true);
});
