import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from '@/device/device';
import type { MotionSample } from '@/device/motion-sensor';
import type { Unsubscribe } from '@/device/subscription';
import type { PlaybackController } from '@/lib/playback/playback-controller';
import type { Preferences } from '@/lib/preferences/preferences';

import { LOWERED_POSE, RAISED_POSE, updatePose } from './pose-detector';

const DIMMED_BRIGHTNESS = 0.02;

export type EarpieceState = {
  /** The phone has an earpiece, no headphones are connected, and the stop is audio. */
  isAvailable: boolean;
  isEarpieceOn: boolean;
  /** The screen is dimmed and must ignore touches. */
  isAtEar: boolean;
};

type Collaborators = {
  device: Pick<Device, 'audioOutput' | 'motionSensor' | 'display' | 'reportError'>;
  playback: PlaybackController;
  preferencesStore: StoreApi<Preferences>;
  appStatusStore: StoreApi<{ isForeground: boolean }>;
};

/** Chooses between the speaker and the earpiece, from the phone's pose or the on-screen switch. */
export class EarpieceController {
  readonly store = createStore<EarpieceState>(() => ({
    isAvailable: false,
    isEarpieceOn: false,
    isAtEar: false,
  }));

  private readonly runSerially = pLimit(1);
  private pose = LOWERED_POSE;
  /** The visitor dismissed the current raised pose. Lowering the phone resets this. */
  private isPoseDismissed = false;
  private isSwitchedOn = false;
  private suspensionCount = 0;
  private unsubscribeFromSensor: Unsubscribe | null = null;

  constructor(private readonly collaborators: Collaborators) {}

  start(): Unsubscribe {
    const { device, playback, preferencesStore, appStatusStore } = this.collaborators;
    const updateRoute = () => this.updateRoute();
    const unsubscribes = [
      device.audioOutput.subscribe(updateRoute),
      playback.store.subscribe(updateRoute),
      playback.transport.store.subscribe((state, previous) => {
        if (state.status !== previous.status) updateRoute();
      }),
      preferencesStore.subscribe(updateRoute),
      appStatusStore.subscribe(updateRoute),
    ];
    return () => {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      this.setSensorActive(false);
    };
  }

  /** The on-screen switch, for people who cannot make the gesture. */
  setEarpieceSwitch(isOn: boolean): void {
    this.isSwitchedOn = isOn;
    this.updateRoute();
  }

  /** Returns to the speaker although the phone is still upright. */
  dismissPose(): void {
    this.isPoseDismissed = true;
    this.updateRoute();
  }

  /** Scanning holds the phone upright too. The result resumes detection once it is lowered. */
  suspendDetection(): Unsubscribe {
    this.suspensionCount += 1;
    this.updateRoute();
    return () => {
      this.suspensionCount -= 1;
      this.pose = RAISED_POSE;
      this.dismissPose();
    };
  }

  /** Resolves when every requested route change has been applied. */
  waitForRoute(): Promise<void> {
    return this.runSerially(() => {});
  }

  private updateRoute(): void {
    const { device, playback, preferencesStore, appStatusStore } = this.collaborators;
    const { hasEarpiece, hasExternalOutput } = device.audioOutput.getState();
    const isAudioStop = playback.store.getState().nowPlaying?.stop.mediaType === 'audio';
    const isAvailable = hasEarpiece && !hasExternalOutput && isAudioStop;
    const isDetectionAllowed =
      isAvailable && preferencesStore.getState().isRaiseToEarEnabled && this.suspensionCount === 0;
    if (!isAvailable) this.isSwitchedOn = false;
    if (!isDetectionAllowed) this.pose = LOWERED_POSE;
    if (!this.pose.isRaised) this.isPoseDismissed = false;

    // Sensors stop in the background. The pose is kept, so a phone locked at the ear stays quiet.
    const { isForeground } = appStatusStore.getState();
    const { status } = playback.transport.store.getState();
    const isPoseRelevant = status === 'playing' || status === 'loading' || this.pose.isRaised;
    this.setSensorActive(isDetectionAllowed && isForeground && isPoseRelevant);

    const isRaised = this.pose.isRaised && !this.isPoseDismissed;
    this.applyState({
      isAvailable,
      isEarpieceOn: isRaised || this.isSwitchedOn,
      isAtEar: isRaised && isForeground,
    });
  }

  private setSensorActive(isActive: boolean): void {
    if (isActive) {
      this.unsubscribeFromSensor ??= this.collaborators.device.motionSensor.subscribe((sample) =>
        this.handleSample(sample),
      );
    } else {
      this.unsubscribeFromSensor?.();
      this.unsubscribeFromSensor = null;
      this.pose = { ...this.pose, changingSinceMs: null };
    }
  }

  private handleSample(sample: MotionSample): void {
    const wasRaised = this.pose.isRaised;
    this.pose = updatePose(this.pose, sample);
    if (this.pose.isRaised !== wasRaised) this.updateRoute();
  }

  private applyState(state: EarpieceState): void {
    const { audioOutput, display, reportError } = this.collaborators.device;
    const previous = this.store.getState();
    this.store.setState(state);
    if (state.isEarpieceOn !== previous.isEarpieceOn) {
      this.runSerially(() => audioOutput.setEarpieceEnabled(state.isEarpieceOn)).catch(reportError);
    }
    if (state.isAtEar !== previous.isAtEar) {
      const brightnessChanged = state.isAtEar
        ? display.overrideBrightness(DIMMED_BRIGHTNESS)
        : display.restoreBrightness();
      brightnessChanged.catch(reportError);
    }
  }
}
