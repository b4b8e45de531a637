import { harbourTour, toTourLists } from '@tests/fixtures/catalog';
import { buildStop, buildTourContent } from '@tests/fixtures/records';
import { advanceTime, type RunningServices, startServices } from '@tests/support/start-services';

const [welcomeStop, redSailsStop, videoStop, ferrymanStop] = harbourTour.stops;
const newRecordingStop = buildStop({ labelNumber: 101, title: 'New welcome', durationSec: 20 });

let app: RunningServices;

beforeEach(async () => {
  app = await startServices();
  app.playback.playTour(harbourTour);
  await advanceTime();
});

async function publishStops(...stops: typeof harbourTour.stops) {
  const content = buildTourContent({ id: harbourTour.tour.id, title: 'Harbour Stories' }, stops);
  app.server.publishChanges(toTourLists([content]));
  await app.catalogRepository.syncCatalog();
  await advanceTime();
  return content;
}

const getNowPlaying = () => app.playback.store.getState().nowPlaying;

test('Next skips a stop that was withdrawn during playback', async () => {
  await publishStops(welcomeStop!, ferrymanStop!);

  app.playback.playAdjacentStop(1);

  expect(getNowPlaying()?.stop.title).toBe('The Ferryman');
});

test('an edited title shows without interrupting the sound', async () => {
  await publishStops({ ...welcomeStop!, title: 'Edited' }, redSailsStop!);

  expect([getNowPlaying()?.stop.title, app.device.audioPlayer.isPlaying]).toEqual(['Edited', true]);
});

test('a replaced recording plays on as it was', async () => {
  await publishStops(newRecordingStop, redSailsStop!);

  expect([getNowPlaying()?.stop, app.device.audioPlayer.isPlaying]).toEqual([welcomeStop, true]);
});

test('withdrawing the playing stop closes the player and says why', async () => {
  await publishStops(redSailsStop!, videoStop!);

  expect(getNowPlaying()).toBeNull();
  expect(app.toastStore.getState().toast?.title).toBe('That stop is no longer available');
});

test('withdrawing the playing tour ends the sound', async () => {
  app.server.publishChanges({ tours: [], stops: [] });

  await app.catalogRepository.syncCatalog();

  expect(app.device.audioPlayer.source).toBeNull();
});

test('a downloaded tour takes its new stops once they are stored', async () => {
  app.downloadManager.requestDownload(harbourTour);
  await advanceTime();

  const content = await publishStops(welcomeStop!, buildStop({ labelNumber: 105, title: 'Added' }));

  expect(getNowPlaying()?.stops).toEqual(content.stops);
});

test('a saved position past the end of a new recording starts it from the beginning', async () => {
  app.device.audioPlayer.advanceTo(40);
  await advanceTime();
  app.playback.closePlayer();
  const content = await publishStops(newRecordingStop, redSailsStop!);

  app.playback.playTour(content);

  expect(app.playback.transport.store.getState().positionSec).toBe(0);
});
