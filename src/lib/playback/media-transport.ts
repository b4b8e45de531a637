import { createStore } from 'zustand/vanilla';

import type { MediaPlayer, MediaSource, MediaStatus } from '@/device/media-player';
import type { Unsubscribe } from '@/device/subscription';
import { clamp } from '@/lib/math/clamp';

export const LOADING_TIMEOUT_MS = 20_000;
const START_TOLERANCE_SEC = 0.5;

/** `loading` means that the visitor wants sound and there is none yet, buffering included. */
export type TransportStatus = 'paused' | 'loading' | 'playing' | 'finished' | 'failed';

export type Track = {
  player: MediaPlayer;
  durationSec: number;
  /** Called at each load, so that a retry uses a file that was downloaded meanwhile. */
  getSource(): MediaSource;
  /** Completes before the track loads. */
  prepareOutput?(): Promise<void>;
};

/**
 * Plays one track at a time, and reduces the native players' events to one status.
 * A track loads only when it first plays, so selecting one costs nothing.
 */
export class MediaTransport {
  /** Subscribe with a selector: `positionSec` changes several times a second. */
  readonly store = createStore(() => ({ status: 'paused' as TransportStatus, positionSec: 0 }));

  private track: Track | null = null;
  private loadedPlayer: MediaPlayer | null = null;
  private sourceState: 'unloaded' | 'loading' | 'ready' = 'unloaded';
  /** Incremented whenever the source changes, so that late results can be discarded. */
  private loadId = 0;
  private pendingSeekCount = 0;
  private wasAudible = false;
  /** The status is `loading` because playback ran out of data, and not because it is starting. */
  private isRebuffering = false;
  private rate = 1;
  private unsubscribeFromPlayer: Unsubscribe | null = null;
  private loadingTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onFinish: () => void) {}

  selectTrack(track: Track | null, positionSec = 0): void {
    this.discardSource();
    // The same player keeps its session, and with it the lock screen and the earpiece route.
    if (track?.player !== this.loadedPlayer) this.unloadPlayer();
    this.track = track;
    this.store.setState({ positionSec });
    this.setStatus('paused');
  }

  play(): void {
    const { status } = this.store.getState();
    if (!this.track || status === 'playing' || status === 'loading') return;
    if (status === 'finished') this.seekTo(0);
    this.setStatus('loading');
    if (this.sourceState === 'unloaded') void this.loadTrack(this.track);
    if (this.sourceState === 'ready') this.startPlayer();
  }

  pause(): void {
    const { status } = this.store.getState();
    if (status !== 'playing' && status !== 'loading') return;
    this.loadedPlayer?.pause();
    this.setStatus('paused');
  }

  seekTo(requestedSec: number): void {
    if (!this.track) return;
    const positionSec = clamp(requestedSec, 0, this.track.durationSec);
    this.store.setState({ positionSec });
    if (this.store.getState().status === 'finished') this.setStatus('paused');
    if (this.sourceState === 'ready') void this.seekPlayer(positionSec);
  }

  setRate(rate: number): void {
    this.rate = rate;
    // Changing the rate of a paused video starts it on iOS.
    if (this.store.getState().status === 'playing') this.loadedPlayer?.setRate(rate);
  }

  private async loadTrack(track: Track): Promise<void> {
    const loadId = this.loadId;
    this.sourceState = 'loading';
    try {
      if (track.prepareOutput) await track.prepareOutput();
      if (loadId !== this.loadId) return;
      this.loadedPlayer = track.player;
      const loaded = track.player.load(track.getSource());
      this.unsubscribeFromPlayer = track.player.subscribe((status) => {
        // A status may arrive before `load` has finished configuring the audio session.
        loaded.then(
          () => loadId === this.loadId && this.handleStatus(status),
          () => {},
        );
      });
      await loaded;
    } catch {
      if (loadId === this.loadId) this.failTrack();
    }
  }

  private handleStatus(status: MediaStatus): void {
    if (status.didFail) {
      this.failTrack();
    } else if (this.sourceState === 'loading') {
      // The previous source's last events may still arrive. A new source is at its start.
      if (status.isLoaded && status.positionSec < START_TOLERANCE_SEC) this.handleSourceReady();
    } else if (status.didFinish) {
      this.handleFinish();
    } else {
      this.mirrorPlayer(status);
    }
  }

  private handleSourceReady(): void {
    const { status, positionSec } = this.store.getState();
    this.sourceState = 'ready';
    if (positionSec > 0) void this.seekPlayer(positionSec);
    if (status === 'loading') this.startPlayer();
  }

  private handleFinish(): void {
    if (this.store.getState().status === 'finished') return;
    // ExoPlayer would otherwise play again after the next seek.
    this.loadedPlayer?.pause();
    this.wasAudible = false;
    this.store.setState({ positionSec: this.track?.durationSec ?? 0 });
    this.setStatus('finished');
    this.onFinish();
  }

  /** Follows changes that the app did not make: calls, unplugging and the lock screen. */
  private mirrorPlayer({ positionSec, isPlaying, isBuffering }: MediaStatus): void {
    const { status } = this.store.getState();
    const isAudible = isPlaying && !isBuffering;
    if (isAudible && (status === 'loading' || !this.wasAudible)) this.setStatus('playing');
    if (!isAudible && (status === 'playing' || this.isRebuffering)) {
      if (!isBuffering) this.setStatus('paused');
      else if (!this.isRebuffering) this.setStatus('loading');
      this.isRebuffering = isBuffering;
    }
    this.wasAudible = isAudible;

    if (this.pendingSeekCount === 0 && this.store.getState().status !== 'finished') {
      this.store.setState({ positionSec });
    }
  }

  private startPlayer(): void {
    this.loadedPlayer?.setRate(this.rate);
    this.loadedPlayer?.play();
  }

  private async seekPlayer(positionSec: number): Promise<void> {
    this.pendingSeekCount += 1;
    // A failed seek shows as the player's real position in its next status.
    await this.loadedPlayer?.seekTo(positionSec).catch(() => {});
    this.pendingSeekCount -= 1;
  }

  private failTrack(): void {
    this.discardSource();
    this.setStatus('failed');
  }

  private discardSource(): void {
    this.loadId += 1;
    this.sourceState = 'unloaded';
    this.wasAudible = false;
    this.unsubscribeFromPlayer?.();
    this.unsubscribeFromPlayer = null;
    this.loadedPlayer?.pause();
  }

  private unloadPlayer(): void {
    this.loadedPlayer?.unload();
    this.loadedPlayer = null;
  }

  private setStatus(status: TransportStatus): void {
    clearTimeout(this.loadingTimeout);
    this.isRebuffering = false;
    if (status === 'loading') {
      this.loadingTimeout = setTimeout(() => this.failTrack(), LOADING_TIMEOUT_MS);
    }
    this.store.setState({ status });
  }
}
