import { type AudioMode, type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { audioRouteModule } from '../../../modules/audio-route';
import type { AudioOutput } from '../audio-output';
import { createEmitter } from '../emitter';
import type { MediaPlayer, MediaStatus } from '../media-player';

// expo-audio resets every omitted field, so each call sends the whole mode.
const SPEAKER_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  shouldRouteThroughEarpiece: false,
};
// iOS offers the earpiece only to a session that may record. Nothing is recorded.
const IOS_EARPIECE_MODE: Partial<AudioMode> = {
  ...SPEAKER_MODE,
  allowsRecording: true,
  shouldRouteThroughEarpiece: true,
};
const STATUS_INTERVAL_MS = 250;

/** Both adapters share one native player, because Android routes the earpiece per player. */
export function createNativeAudio(): { audioPlayer: MediaPlayer; audioOutput: AudioOutput } {
  const statusEmitter = createEmitter<MediaStatus>();
  let player: AudioPlayer | null = null;
  let modeApplied: Promise<void> = Promise.resolve();

  function createPlayer(): AudioPlayer {
    // Keeping the session active holds the audio focus between two stops.
    const newPlayer = createAudioPlayer(null, {
      keepAudioSessionActive: true,
      updateInterval: STATUS_INTERVAL_MS,
    });
    newPlayer.addListener('playbackStatusUpdate', (status) =>
      statusEmitter.emit({
        positionSec: status.currentTime,
        isLoaded: status.isLoaded,
        isPlaying: status.playing,
        isBuffering: status.isBuffering,
        didFinish: status.didJustFinish,
        didFail: Boolean(status.error),
      }),
    );
    return newPlayer;
  }

  const audioPlayer: MediaPlayer = {
    async load({ uri, metadata }) {
      const lockScreenMetadata = {
        title: metadata.title,
        artist: metadata.tourTitle,
        albumTitle: metadata.museumName,
        artworkUrl: metadata.imageUri,
      };
      if (player) {
        player.pause();
        player.updateLockScreenMetadata(lockScreenMetadata);
      } else {
        // Once per player: it ends the earpiece route, and a video may have changed the session.
        modeApplied = setAudioModeAsync(SPEAKER_MODE);
        player = createPlayer();
        // Android ends background playback after about 3 minutes without these controls.
        player.setActiveForLockScreen(true, lockScreenMetadata, {
          showSeekBackward: true,
          showSeekForward: true,
        });
      }
      player.replace({ uri });
      await modeApplied;
    },
    play: () => player?.play(),
    pause: () => player?.pause(),
    // The default tolerance on iOS is unbounded.
    seekTo: async (positionSec) => player?.seekTo(positionSec, 0, 0),
    setRate: (rate) => player?.setPlaybackRate(rate, 'high'),
    unload() {
      player?.pause();
      player?.clearLockScreenControls();
      player?.removeAllListeners('playbackStatusUpdate');
      player?.release();
      player = null;
    },
    subscribe: statusEmitter.subscribe,
  };

  const audioOutput: AudioOutput = {
    getState: () =>
      audioRouteModule?.getOutputState() ?? { hasExternalOutput: false, hasEarpiece: false },
    subscribe(listener) {
      const subscription = audioRouteModule?.addListener('onOutputChange', listener);
      return () => subscription?.remove();
    },
    async setEarpieceEnabled(isEnabled) {
      await modeApplied;
      if (Platform.OS === 'ios') {
        await setAudioModeAsync(isEnabled ? IOS_EARPIECE_MODE : SPEAKER_MODE);
      } else {
        // Android revokes expo-audio's earpiece mode after about 6 s.
        await audioRouteModule?.setEarpieceEnabled(player, isEnabled);
      }
    },
  };

  return { audioPlayer, audioOutput };
}
