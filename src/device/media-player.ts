import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Subscribe } from './subscription';

export type MediaSource = {
  uri: string;
  /** Shown on the lock screen. */
  metadata: { title: string; tourTitle: string; museumName: string; imageUri?: string };
};

export type MediaStatus = {
  positionSec: number;
  isLoaded: boolean;
  isPlaying: boolean;
  isBuffering: boolean;
  /** True in one status only. */
  didFinish: boolean;
  /** True in one status only. */
  didFail: boolean;
};

export interface MediaPlayer {
  /** Replaces the source and leaves it paused. */
  load(source: MediaSource): Promise<void>;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  setRate(rate: number): void;
  /** Releases the source and removes the lock-screen entry. */
  unload(): void;
  subscribe: Subscribe<MediaStatus>;
}

export interface VideoPlayer extends MediaPlayer {
  /** Shows the picture of the loaded source, or nothing. */
  Surface: ComponentType<{ style: StyleProp<ViewStyle> }>;
}
