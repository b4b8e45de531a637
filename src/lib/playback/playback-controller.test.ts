import { harbourTour, kidsTour } from '@tests/fixtures/catalog';
import { advanceTime, type RunningServices, startServices } from '@tests/support/start-services';

import { LOADING_TIMEOUT_MS } from './media-transport';
import { ANSWER_DISPLAY_MS } from './playback-controller';
import { getTourProgress } from './tour-progress';

let app: RunningServices;

beforeEach(async () => {
  app = await startServices();
});

async function playStop(labelNumber: number, content = harbourTour) {
  app.playback.playStop(content, `stop-${labelNumber}`);
  await advanceTime();
}

async function finishStop() {
  app.device.audioPlayer.finishTrack();
  await advanceTime();
}

async function listenUntil(positionSec: number) {
  app.device.audioPlayer.advanceTo(positionSec);
  await advanceTime();
}

const getStatus = () => app.playback.transport.store.getState().status;
const getStopTitle = () => app.playback.store.getState().nowPlaying?.stop.title;
const getProgress = () => getTourProgress(app.progressStore.getState(), harbourTour.tour.id);

describe('playing', () => {
  test('selecting a stop starts it', async () => {
    await playStop(102);

    expect([getStatus(), app.device.audioPlayer.playedTitles]).toEqual(['playing', ['Red Sails']]);
  });

  test('tapping three stops quickly plays the last alone', async () => {
    app.server.delayMs = 500;
    for (const labelNumber of [101, 102, 104]) await playStop(labelNumber);

    await advanceTime(2000);

    expect(app.device.audioPlayer.playedTitles).toEqual(['The Ferryman']);
  });

  test('late events of the previous stop do not move the next one', async () => {
    await playStop(101);
    app.server.delayMs = 500;
    await playStop(102);

    app.device.audioPlayer.emitStatus({ isLoaded: true, positionSec: 58 });
    app.device.audioPlayer.emitStatus({ isLoaded: true, positionSec: 58 });
    await advanceTime();

    expect(app.playback.transport.store.getState().positionSec).toBe(0);
  });

  test('pausing while a stop loads keeps it silent', async () => {
    app.server.delayMs = 500;
    await playStop(101);

    app.playback.transport.pause();
    await advanceTime(2000);

    expect(app.device.audioPlayer.playedTitles).toEqual([]);
  });

  test.each([
    [5, -10, 0],
    [20, 10, 30],
    [55, 10, 60],
  ])('from %i s, a skip of %i s lands on %i s', async (startSec, offsetSec, expectedSec) => {
    await playStop(101);
    await listenUntil(startSec);

    app.playback.skipBy(offsetSec);

    expect(app.device.audioPlayer.positionSec).toBe(expectedSec);
  });

  test('the chosen speed applies to the next stop', async () => {
    app.preferencesStore.setState({ playbackRate: 1.5 });

    await playStop(101);

    expect(app.device.audioPlayer.rate).toBe(1.5);
  });

  test('a video takes over from the audio player', async () => {
    await playStop(101);

    await playStop(103);

    expect([app.device.audioPlayer.source, app.device.videoPlayer.isPlaying]).toEqual([null, true]);
  });

  test('a downloaded stop plays from its file', async () => {
    app.downloadManager.requestDownload(harbourTour);
    await advanceTime();

    await playStop(101);

    expect(app.device.audioPlayer.source?.uri).toMatch(/^file:/);
  });
});

describe('interruptions', () => {
  test('a call or unplugged headphones pause it, and the app does not resume', async () => {
    await playStop(101);

    app.device.audioPlayer.pause();
    await advanceTime(60_000);

    expect([getStatus(), app.device.audioPlayer.isPlaying]).toEqual(['paused', false]);
  });

  test('play on the lock screen resumes it', async () => {
    await playStop(101);
    app.playback.transport.pause();
    await advanceTime();

    app.device.audioPlayer.play();
    await advanceTime();

    expect(getStatus()).toBe('playing');
  });

  test.each([true, false])(
    'buffering shows as loading when `isPlaying` is %s',
    async (isPlaying) => {
      await playStop(101);

      app.device.audioPlayer.emitStatus({ isPlaying, isBuffering: true });
      await advanceTime();

      expect(getStatus()).toBe('loading');
    },
  );

  test('a call during buffering pauses it instead of failing', async () => {
    await playStop(101);
    app.device.audioPlayer.emitStatus({ isBuffering: true });

    app.device.audioPlayer.pause();
    await advanceTime(LOADING_TIMEOUT_MS);

    expect(getStatus()).toBe('paused');
  });

  test('a load that hangs fails after the timeout', async () => {
    app.server.delayMs = 10 * LOADING_TIMEOUT_MS;
    await playStop(101);

    await advanceTime(LOADING_TIMEOUT_MS);

    expect(getStatus()).toBe('failed');
  });

  test('a retry continues where the error happened', async () => {
    await playStop(101);
    await listenUntil(25);
    app.device.audioPlayer.emitStatus({ didFail: true });
    await advanceTime();

    app.playback.transport.play();
    await advanceTime();

    expect([getStatus(), app.device.audioPlayer.positionSec]).toEqual(['playing', 25]);
  });
});

describe('the end of a stop', () => {
  test('with auto-advance off, playback ends once', async () => {
    await playStop(101);

    await finishStop();
    await advanceTime(60_000);

    expect([getStatus(), app.device.audioPlayer.playedTitles]).toEqual(['finished', ['Welcome']]);
  });

  test('playing a finished stop starts it from the beginning', async () => {
    await playStop(101);
    await listenUntil(60);
    await finishStop();

    await playStop(101);

    expect([getStatus(), app.device.audioPlayer.positionSec]).toEqual(['playing', 0]);
  });

  test('auto-advance works while locked, when no timer runs', async () => {
    app.preferencesStore.setState({ isAutoAdvanceEnabled: true });
    await playStop(101);
    app.device.setForeground(false);

    app.device.audioPlayer.finishTrack();
    for (let tickCount = 0; tickCount < 20; tickCount += 1) await Promise.resolve();

    expect(app.device.audioPlayer.playedTitles).toEqual(['Welcome', 'Red Sails']);
  });

  test('auto-advance halts at a video stop', async () => {
    app.preferencesStore.setState({ isAutoAdvanceEnabled: true });
    await playStop(102);

    await finishStop();

    expect([getStopTitle(), getStatus()]).toEqual(['Making a print', 'paused']);
  });

  test('auto-advance waits for a kids question', async () => {
    app.preferencesStore.setState({ isAutoAdvanceEnabled: true });
    await playStop(701, kidsTour);

    await finishStop();
    await advanceTime(60_000);

    expect(getStopTitle()).toBe('Count the boats');
  });

  test('auto-advance continues after the right answer', async () => {
    app.preferencesStore.setState({ isAutoAdvanceEnabled: true });
    await playStop(701, kidsTour);
    await finishStop();

    app.playback.answerQuestion(1);
    await advanceTime(ANSWER_DISPLAY_MS);

    expect(getStopTitle()).toBe('Find the sun');
  });
});

describe('progress', () => {
  test('the stop and its position survive a restart', async () => {
    await playStop(102);
    await listenUntil(25);

    app = await app.restart();
    app.playback.playTour(harbourTour);
    await advanceTime();

    expect([getStopTitle(), app.device.audioPlayer.positionSec]).toEqual(['Red Sails', 25]);
  });

  test('heard stops survive a restart', async () => {
    await playStop(101);
    await finishStop();
    await playStop(102);

    app = await app.restart();

    expect(getProgress().heardStopIds).toEqual(['stop-101']);
  });

  test('a short stop is not marked heard by the position of the stop before it', async () => {
    const shortStop = { ...harbourTour.stops[1]!, durationSec: 10 };
    const content = { ...harbourTour, stops: [harbourTour.stops[0]!, shortStop] };
    await playStop(101, content);
    await listenUntil(30);

    await playStop(102, content);

    expect(getProgress().heardStopIds).toEqual([]);
  });

  test('ending a tour clears the lock screen', async () => {
    await playStop(101);

    app.playback.endTour(harbourTour.tour.id);

    expect(app.device.audioPlayer.source).toBeNull();
  });

  test('restarting forgets heard stops and plays the first', async () => {
    await playStop(102);
    await finishStop();

    app.playback.restartTour(harbourTour);

    expect([getStopTitle(), getProgress().heardStopIds]).toEqual(['Welcome', []]);
  });
});
