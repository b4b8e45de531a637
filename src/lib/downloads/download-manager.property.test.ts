import * as fc from 'fast-check';

import { listTourFiles } from '@/lib/media/media-file';
import { harbourTour, kidsTour, toTourLists } from '@tests/fixtures/catalog';
import { mediaContentByUrl } from '@tests/fixtures/media';
import { buildStop, buildTourContent } from '@tests/fixtures/records';
import { advanceTime, type RunningServices, startServices } from '@tests/support/start-services';

const sharingTour = buildTourContent(kidsTour.tour, [
  buildStop({ labelNumber: 701, title: 'Welcome' }),
]);
const updatedTour = buildTourContent(harbourTour.tour, [
  buildStop({ labelNumber: 101, title: 'New' }),
]);

const ACTIONS: Record<string, (app: RunningServices) => unknown> = {
  requestFirst: (app) => app.downloadManager.requestDownload(harbourTour),
  requestSecond: (app) => app.downloadManager.requestDownload(sharingTour),
  cancelFirst: (app) => app.downloadManager.cancelDownload(harbourTour.tour.id),
  removeSecond: (app) => app.downloadManager.removeDownload(sharingTour.tour.id),
  goOffline: (app) => app.device.setOnline(false),
  goOnline: (app) => app.device.setOnline(true),
  enterCaptivePortal: (app) => (app.server.network = 'captivePortal'),
  fillDisk: (app) => (app.device.fileStorage.remainingWriteCount = 3),
  publishUpdate: (app) => app.server.publishChanges(toTourLists([updatedTour, sharingTour])),
  revertUpdate: (app) => app.server.publishChanges(toTourLists([harbourTour, sharingTour])),
  sync: (app) => void app.catalogRepository.syncCatalog(),
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS), 'restart', 'truncateFileAndRestart'),
  waitMs: fc.constantFrom(0, 50, 150, 8000),
});

function listBrokenFiles({ downloadsStore, device }: RunningServices) {
  return Object.values(downloadsStore.getState().downloads)
    .flatMap(({ state, target, installed }) => (state === 'done' ? target : (installed ?? [])))
    .flatMap(listTourFiles)
    .filter(({ url }) => device.fileStorage.files.get(url.slice(1)) !== mediaContentByUrl.get(url));
}

test('no tour is done or installed with a missing or short file', async () => {
  let doneCount = 0;
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 5, maxLength: 25 }),
    async (steps) => {
      jest.clearAllTimers();
      let app = await startServices();
      app.server.delayMs = 100;
      app.downloadManager.requestDownload(harbourTour);

      for (const { actionName, waitMs } of steps) {
        if (actionName === 'truncateFileAndRestart') {
          app.device.fileStorage.files.set(harbourTour.stops[0]!.mediaUrl.slice(1), 'rec');
        }
        if (actionName in ACTIONS) ACTIONS[actionName]!(app);
        else app = await app.restart();
        await advanceTime(waitMs);

        expect(listBrokenFiles(app)).toEqual([]);
        if (app.downloadsStore.getState().downloads[harbourTour.tour.id]?.state === 'done')
          doneCount += 1;
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 100 });

  expect(doneCount).toBeGreaterThan(100);
});
