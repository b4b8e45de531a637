import { harbourTour } from '@tests/fixtures/catalog';
import { advanceTime, type RunningServices, startServices } from '@tests/support/start-services';

let app: RunningServices;

beforeEach(async () => {
  app = await startServices();
  app.playback.playTour(harbourTour);
  await advanceTime();
});

async function getRouteAfter(action: () => unknown) {
  action();
  await advanceTime();
  return app.device.audioOutput.route;
}

const raisePhone = () => getRouteAfter(() => app.device.holdPose('raised'));

function finishScan() {
  const resumeDetection = app.earpiece.suspendDetection();
  resumeDetection();
}

test('raising dims the screen, and lowering restores it', async () => {
  await raisePhone();
  expect(app.device.display.brightness).toBeLessThan(0.1);

  app.device.holdPose('lowered');

  expect(app.device.display.brightness).toBeNull();
});

test.each<[string, () => unknown]>([
  [
    'headphones are connected',
    () => app.device.audioOutput.changeState({ hasExternalOutput: true }),
  ],
  ['the phone has no earpiece', () => app.device.audioOutput.changeState({ hasEarpiece: false })],
  ['the toggle is off', () => app.preferencesStore.setState({ isRaiseToEarEnabled: false })],
  ['the stop is paused', () => app.playback.transport.pause()],
  ['detection is suspended', () => app.earpiece.suspendDetection()],
  ['the phone has not been lowered since a scan', finishScan],
])('raising does nothing when %s', async (_, arrange) => {
  arrange();

  expect(await raisePhone()).toBe('speaker');
});

test.each<[string, () => unknown]>([
  ['the next stop', () => app.playback.playAdjacentStop(1)],
  ['a pause', () => app.playback.transport.pause()],
  ['a pause and a resume', () => [app.playback.transport.pause(), app.playback.transport.play()]],
  ['locking the phone', () => app.device.setForeground(false)],
])('the earpiece route survives %s', async (_, action) => {
  await raisePhone();

  expect(await getRouteAfter(action)).toBe('earpiece');
});

test.each<[string, () => unknown]>([
  ['connecting headphones', () => app.device.audioOutput.changeState({ hasExternalOutput: true })],
  ['ending the tour', () => app.playback.endTour(harbourTour.tour.id)],
  ['dismissing the pose', () => [app.earpiece.dismissPose(), app.device.holdPose('raised')]],
])('%s ends the earpiece route', async (_, action) => {
  await raisePhone();

  expect(await getRouteAfter(action)).toBe('speaker');
});

test('after a scan, lowering and raising uses the earpiece again', async () => {
  finishScan();

  app.device.holdPose('lowered');

  expect(await raisePhone()).toBe('earpiece');
});

test('leaving the app at the ear restores the brightness', async () => {
  await raisePhone();

  app.device.setForeground(false);

  expect(app.device.display.brightness).toBeNull();
});

test('a video loads only after the speaker is back', async () => {
  await raisePhone();
  const { audioOutput, videoPlayer } = app.device;
  let routeAtLoad;
  jest.spyOn(videoPlayer, 'load').mockImplementation(async () => {
    routeAtLoad = audioOutput.route;
  });

  await getRouteAfter(() => app.playback.playStop(harbourTour, 'stop-103'));

  expect(routeAtLoad).toBe('speaker');
});

test('the on-screen switch uses the earpiece without dimming', async () => {
  const route = await getRouteAfter(() => app.earpiece.setEarpieceSwitch(true));

  expect([route, app.device.display.brightness]).toEqual(['earpiece', null]);
});
