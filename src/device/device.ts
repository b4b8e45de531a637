import type { AxiosAdapter } from 'axios';

import type { AudioOutput } from './audio-output';
import type { Camera } from './camera';
import type { DatePicker } from './date-picker';
import type { Display } from './display';
import type { FileStorage } from './file-storage';
import type { FloorMap } from './floor-map';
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
  camera: Camera;
  datePicker: DatePicker;
  floorMap: FloorMap;
  display: Display;
  fileStorage: FileStorage;
  keyValueStorage: KeyValueStorage;
  /** The keychain. On iOS its values outlive an uninstall. */
  secureStorage: KeyValueStorage;
  motionSensor: MotionSensor;
  crypto: { generateUuid(): string; hashSha256(text: string): Promise<string> };
  links: { openUrl(url: string): Promise<unknown>; openSettings(): Promise<void> };
  haptics: { notify(outcome: 'success' | 'warning'): void };
  /** Reports whether the API is reachable. An unknown state counts as reachable. */
  subscribeToConnectivity: Subscribe<boolean>;
  /** Reports whether the app is in the foreground. */
  subscribeToForeground: Subscribe<boolean>;
  /** Colours the system's own dialogs and pickers. "auto" follows the phone. */
  setSystemColorScheme(scheme: 'dark' | 'light' | 'auto'): void;
  reportError(error: unknown): void;
}
