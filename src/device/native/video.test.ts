import { createVideoPlayer } from 'expo-video';

import { createNativeVideoPlayer } from './video';

jest.mock('expo-video', () => ({
  createVideoPlayer: jest.fn(() => ({
    status: 'readyToPlay',
    currentTime: 45,
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    pause: jest.fn(),
    release: jest.fn(),
  })),
}));

const SOURCE = { uri: 'file:///a.mp4', metadata: { title: '', tourTitle: '', museumName: '' } };
const getNativePlayer = () => jest.mocked(createVideoPlayer).mock.results[0]?.value;

beforeEach(() => jest.clearAllMocks());

test('creates no native player before a video loads', () => {
  createNativeVideoPlayer();

  expect(createVideoPlayer).not.toHaveBeenCalled();
});

test('releases the native player on unload', async () => {
  const videoPlayer = createNativeVideoPlayer();
  await videoPlayer.load(SOURCE);

  videoPlayer.unload();

  expect(getNativePlayer().release).toHaveBeenCalled();
});

test('reports the end of the video', async () => {
  const videoPlayer = createNativeVideoPlayer();
  const listener = jest.fn();
  videoPlayer.subscribe(listener);
  await videoPlayer.load(SOURCE);

  new Map<string, () => void>(getNativePlayer().addListener.mock.calls).get('playToEnd')!();

  expect(listener).toHaveBeenCalledWith(
    expect.objectContaining({ didFinish: true, positionSec: 45 }),
  );
});
