import { View } from 'react-native';

import { createEmitter } from '@/device/emitter';
import type { MediaPlayer, MediaStatus, VideoPlayer } from '@/device/media-player';

import { simulatorStore } from './simulator';

const STATUS_EVENTS = ['canplay', 'playing', 'pause', 'waiting', 'timeupdate', 'ended', 'error'];

function createElementPlayer(element: HTMLMediaElement): MediaPlayer {
  const statusEmitter = createEmitter<MediaStatus>();
  for (const eventName of STATUS_EVENTS) {
    element.addEventListener(eventName, () =>
      statusEmitter.emit({
        positionSec: element.currentTime,
        isLoaded: element.readyState >= element.HAVE_CURRENT_DATA,
        isPlaying: !element.paused,
        isBuffering: !element.paused && element.readyState < element.HAVE_FUTURE_DATA,
        didFinish: eventName === 'ended',
        didFail: eventName === 'error',
      }),
    );
  }

  return {
    async load({ uri }) {
      if (simulatorStore.getState().isOffline && !uri.startsWith('blob:')) {
        throw new Error(`Cannot stream ${uri} while the simulator is offline.`);
      }
      element.preload = 'auto';
      element.src = uri;
    },
    // The promise rejects when a pause or a new source interrupts it. Real faults emit "error".
    play: () => void element.play().catch(() => {}),
    pause: () => element.pause(),
    async seekTo(positionSec) {
      element.currentTime = positionSec;
    },
    setRate(rate) {
      element.playbackRate = rate;
    },
    unload() {
      element.removeAttribute('src');
      element.load();
    },
    subscribe: statusEmitter.subscribe,
  };
}

export function createPreviewAudioPlayer(): MediaPlayer {
  return createElementPlayer(document.body.appendChild(document.createElement('audio')));
}

export function createPreviewVideoPlayer(): VideoPlayer {
  const element = document.createElement('video');
  element.style.cssText = 'width: 100%; height: 100%; object-fit: contain';
  element.ariaHidden = 'true';

  function attachElement(container: HTMLDivElement | null): void {
    container?.append(element);
  }

  return {
    ...createElementPlayer(element),
    Surface: ({ style }) => (
      <View style={style}>
        <div ref={attachElement} style={{ height: '100%' }} />
      </View>
    ),
  };
}
