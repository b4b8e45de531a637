import type { AxiosAdapter } from 'axios';

import type { AudioOutput } from './audio-output';
import type { Display } from './display';
import type { FileStorage } from './file-storage';
import type { KeyValueStorage } from './key-value-storage';
import type { MediaPlayer, VideoPlayer } from './media-player';
import type { MotionSensor } from './motion-sensor';
import type { Subscribe } from './subscription';

/** Everything that the app needs from the phone. An entry point supplies it. */
export interface Device {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  audioOutput: AudioOutput;
  audioPlayer: MediaPlayer;
  videoPlayer: VideoPlayer;
  display: Display;
  fileStorage: FileStorage;
  keyValueStorage: KeyValueStorage;
  motionSensor: MotionSensor;
  haptics: { notify(outcome: 'success' | 'warning'): void };
  /** Reports whether the API is reachable. An unknown state counts as reachable. */
  subscribeToConnectivity: Subscribe<boolean>;
  /** Reports whether the app is in the foreground. */
  subscribeToForeground: Subscribe<boolean>;
  reportError(error: unknown): void;
}
