import { View } from 'react-native';

import { createEmitter } from '@/device/emitter';
import type { MediaSource, MediaStatus, VideoPlayer } from '@/device/media-player';

import type { FakeApiServer } from './fake-api-server';

/** A player whose time moves only when a test says so. Like the real ones, it reports late. */
export class FakeMediaPlayer implements VideoPlayer {
  source: MediaSource | null = null;
  isPlaying = false;
  positionSec = 0;
  rate = 1;
  /** Every source that has made a sound, by title. */
  readonly playedTitles: string[] = [];

  private readonly statusEmitter = createEmitter<MediaStatus>();
  private isLoaded = false;
  private loadTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly server: FakeApiServer) {}

  readonly subscribe = this.statusEmitter.subscribe;
  readonly Surface = () => <View testID="video-surface" />;

  async load(source: MediaSource): Promise<void> {
    this.unload();
    this.source = source;
    const isStreamed = !source.uri.startsWith('file:');
    const finishLoading = () => {
      this.isLoaded = !isStreamed || this.server.network === 'online';
      this.emitStatus({ didFail: !this.isLoaded });
    };
    if (isStreamed && this.server.delayMs > 0) {
      this.loadTimeout = setTimeout(finishLoading, this.server.delayMs);
    } else {
      finishLoading();
    }
  }

  play(): void {
    this.isPlaying = true;
    if (this.source) this.playedTitles.push(this.source.metadata.title);
    this.emitStatus();
  }

  pause(): void {
    if (!this.isPlaying) return;
    this.isPlaying = false;
    this.emitStatus();
  }

  async seekTo(positionSec: number): Promise<void> {
    this.advanceTo(positionSec);
  }

  setRate(rate: number): void {
    this.rate = rate;
  }

  unload(): void {
    clearTimeout(this.loadTimeout);
    Object.assign(this, { source: null, isLoaded: false, isPlaying: false, positionSec: 0 });
  }

  advanceTo(positionSec: number): void {
    this.positionSec = positionSec;
    this.emitStatus();
  }

  finishTrack(): void {
    this.isPlaying = false;
    this.emitStatus({ didFinish: true });
  }

  emitStatus(overrides: Partial<MediaStatus> = {}): void {
    const { source, positionSec, isLoaded, isPlaying } = this;
    const status = {
      positionSec,
      isLoaded,
      isPlaying,
      isBuffering: false,
      didFinish: false,
      didFail: false,
      ...overrides,
    };
    void Promise.resolve().then(() => source === this.source && this.statusEmitter.emit(status));
  }
}
