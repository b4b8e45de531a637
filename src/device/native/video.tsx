import { createVideoPlayer, type VideoPlayer as ExpoVideoPlayer, VideoView } from 'expo-video';
import { createStore, useStore } from 'zustand';

import { createEmitter } from '../emitter';
import type { MediaStatus, VideoPlayer } from '../media-player';

const STATUS_INTERVAL_SEC = 0.25;

/** The native player exists only while a video is loaded: an idle one takes the audio session. */
export function createNativeVideoPlayer(): VideoPlayer {
  const statusEmitter = createEmitter<MediaStatus>();
  const playerStore = createStore<ExpoVideoPlayer | null>(() => null);
  let subscriptions: { remove(): void }[] = [];

  function emitStatus(player: ExpoVideoPlayer, didFinish = false): void {
    statusEmitter.emit({
      positionSec: player.currentTime,
      isLoaded: player.status === 'readyToPlay',
      isPlaying: player.playing,
      isBuffering: player.status === 'loading',
      didFinish,
      didFail: player.status === 'error',
    });
  }

  function unload(): void {
    const player = playerStore.getState();
    subscriptions.forEach((subscription) => subscription.remove());
    subscriptions = [];
    playerStore.setState(null, true);
    player?.pause();
    player?.release();
  }

  return {
    async load({ uri }) {
      unload();
      const player = createVideoPlayer({ uri });
      player.timeUpdateEventInterval = STATUS_INTERVAL_SEC;
      // Android's default is false, although the library's types say true.
      player.preservesPitch = true;
      subscriptions = [
        player.addListener('statusChange', () => emitStatus(player)),
        player.addListener('playingChange', () => emitStatus(player)),
        player.addListener('timeUpdate', () => emitStatus(player)),
        player.addListener('playToEnd', () => emitStatus(player, true)),
      ];
      playerStore.setState(player, true);
    },
    play: () => playerStore.getState()?.play(),
    pause: () => playerStore.getState()?.pause(),
    async seekTo(positionSec) {
      const player = playerStore.getState();
      if (player) player.currentTime = positionSec;
    },
    setRate(rate) {
      const player = playerStore.getState();
      if (player) player.playbackRate = rate;
    },
    unload,
    subscribe: statusEmitter.subscribe,
    Surface: function Surface({ style }) {
      const player = useStore(playerStore);
      // A texture view follows rounded corners and screen transitions on Android.
      return (
        player && (
          <VideoView
            player={player}
            nativeControls={false}
            surfaceType="textureView"
            style={style}
          />
        )
      );
    },
  };
}
