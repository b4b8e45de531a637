import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createNativeAudio } from './audio';
import { audioRouteModule } from '../../../modules/audio-route';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(),
    removeAllListeners: jest.fn(),
    replace: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    updateLockScreenMetadata: jest.fn(),
    clearLockScreenControls: jest.fn(),
  })),
}));
jest.mock('../../../modules/audio-route', () => ({
  audioRouteModule: { setEarpieceEnabled: jest.fn() },
}));

function buildSource(title: string) {
  return {
    uri: 'file:///a.m4a',
    metadata: { title, tourTitle: 'Tour', museumName: 'Museum', imageUri: 'file:///a.webp' },
  };
}

async function loadFirstStop() {
  jest.clearAllMocks();
  const adapters = createNativeAudio();
  await adapters.audioPlayer.load(buildSource('First'));
  return { ...adapters, player: jest.mocked(createAudioPlayer).mock.results[0]!.value };
}

test('plays on a muted iPhone and in the background', async () => {
  await loadFirstStop();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    }),
  );
});

test('the lock screen shows the title, the image and both skips', async () => {
  const { player } = await loadFirstStop();

  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    expect.objectContaining({ title: 'First', artworkUrl: 'file:///a.webp' }),
    { showSeekBackward: true, showSeekForward: true },
  );
});

test('the next stop updates the lock screen without rebuilding its session', async () => {
  const { audioPlayer, player } = await loadFirstStop();

  await audioPlayer.load(buildSource('Second'));

  expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(player.updateLockScreenMetadata).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Second' }),
  );
});

test('the next stop leaves the audio mode, and so the earpiece, alone', async () => {
  const { audioPlayer } = await loadFirstStop();

  await audioPlayer.load(buildSource('Second'));

  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test('audio after a video applies the audio mode again', async () => {
  const { audioPlayer } = await loadFirstStop();
  audioPlayer.unload();

  await audioPlayer.load(buildSource('Second'));

  expect(setAudioModeAsync).toHaveBeenCalledTimes(2);
});

test('unloading clears the lock screen', async () => {
  const { audioPlayer, player } = await loadFirstStop();

  audioPlayer.unload();

  expect(player.clearLockScreenControls).toHaveBeenCalled();
});

test('seeks without tolerance', async () => {
  const { audioPlayer, player } = await loadFirstStop();

  await audioPlayer.seekTo(12);

  expect(player.seekTo).toHaveBeenCalledWith(12, 0, 0);
});

test('the earpiece uses the audio mode on iOS, and only the local module on Android', async () => {
  const { audioOutput, player } = await loadFirstStop();
  jest.mocked(setAudioModeAsync).mockClear();

  await audioOutput.setEarpieceEnabled(true);

  const earpieceMode = expect.objectContaining({
    allowsRecording: true,
    shouldRouteThroughEarpiece: true,
    playsInSilentMode: true,
  });
  expect({
    modeCalls: jest.mocked(setAudioModeAsync).mock.calls,
    moduleCalls: jest.mocked(audioRouteModule!.setEarpieceEnabled).mock.calls,
  }).toEqual(
    Platform.select({
      ios: { modeCalls: [[earpieceMode]], moduleCalls: [] },
      android: { modeCalls: [], moduleCalls: [[player, true]] },
    }),
  );
});
