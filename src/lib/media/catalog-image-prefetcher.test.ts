import { FakeDevice } from '@tests/fakes/fake-device';
import { advanceTime, startServices } from '@tests/support/start-services';

import { listCatalogImageFiles } from './catalog-image-prefetcher';
import { getFloorFile } from './media-file';

const REPLY_DELAY_MS = 100;

async function loadStopWhilePrefetching() {
  const device = new FakeDevice();
  device.server.delayMs = REPLY_DELAY_MS;
  const app = await startServices(device);
  await advanceTime(1.5 * REPLY_DELAY_MS);
  expect(device.fileStorage.activeDownloadCount).toBe(2);
  app.playback.transport.store.setState({ status: 'loading' });
  await advanceTime();
  return app;
}

test('no image is fetched while a stop is loading', async () => {
  const app = await loadStopWhilePrefetching();

  expect(app.device.fileStorage.activeDownloadCount).toBe(0);
});

test('every image is stored after the stop has loaded', async () => {
  const app = await loadStopWhilePrefetching();

  app.playback.transport.store.setState({ status: 'playing' });
  await advanceTime(100 * REPLY_DELAY_MS);

  const files = listCatalogImageFiles(app.server.catalog, null);
  expect(files.filter((file) => !app.mediaLibrary.hasFile(file))).toEqual([]);
});

test('a floor image whose first request fails is stored without another sync', async () => {
  const device = new FakeDevice();
  jest.spyOn(device.server, 'fetchMedia').mockRejectedValueOnce(new Error('Connection reset.'));
  const app = await startServices(device);

  await advanceTime(5000);

  expect(app.mediaLibrary.hasFile(getFloorFile(app.server.catalog.mapFloors[0]!))).toBe(true);
});
