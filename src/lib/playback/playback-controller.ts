import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Preferences } from '@/lib/preferences/preferences';
import type { Stop, TourContent } from '@/types/catalog';

import { MediaTransport, type Track } from './media-transport';
import {
  EMPTY_TOUR_PROGRESS,
  getTourProgress,
  hasStamp,
  markStop,
  type ProgressState,
  updateTourProgress,
} from './tour-progress';

export const SKIP_INTERVAL_SEC = 10;
export const ANSWER_DISPLAY_MS = 4000;
const POSITION_SAVE_INTERVAL_SEC = 3;
// Visitors often move on during the last sentence.
const HEARD_FRACTION = 0.9;

export type NowPlaying = TourContent & { stop: Stop; stopIndex: number };

type Collaborators = {
  progressStore: StoreApi<ProgressState>;
  preferencesStore: StoreApi<Preferences>;
  buildTrack(nowPlaying: NowPlaying): Track;
};

/** The app's one player: which stop of which tour is current, and what follows it. */
export class PlaybackController {
  readonly store = createStore<{ nowPlaying: NowPlaying | null }>(() => ({ nowPlaying: null }));
  readonly transport = new MediaTransport(() => this.advanceAutomatically());

  private advanceTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly collaborators: Collaborators) {
    const { preferencesStore } = collaborators;
    this.transport.setRate(preferencesStore.getState().playbackRate);
    preferencesStore.subscribe(({ playbackRate }) => this.transport.setRate(playbackRate));
    this.transport.store.subscribe((state, previous) => {
      if (state.status !== previous.status) clearTimeout(this.advanceTimeout);
      this.savePosition(state.positionSec, state.status === 'playing');
    });
  }

  /** Plays a stop. The stop that the tour was left at continues from its position. */
  playStop(content: TourContent, stopId: string): void {
    const stopIndex = content.stops.findIndex((stop) => stop.id === stopId);
    if (stopIndex === -1) return;
    if (this.store.getState().nowPlaying?.stop.id !== stopId) {
      const { currentStopId, positionSec } = this.getProgress(content.tour.id);
      this.selectStop(content, stopIndex, currentStopId === stopId ? positionSec : 0);
    }
    this.transport.play();
  }

  /** Starts a tour, or continues it where the visitor left it. */
  playTour(content: TourContent): void {
    const stop = findResumeStop(content, this.collaborators.progressStore.getState());
    const stopId = (stop ?? content.stops[0])?.id;
    if (stopId) this.playStop(content, stopId);
  }

  /** Forgets heard stops and stamps, and plays the first stop. */
  restartTour(content: TourContent): void {
    this.closePlayer();
    updateTourProgress(this.collaborators.progressStore, content.tour.id, EMPTY_TOUR_PROGRESS);
    this.playTour(content);
  }

  /** Keeps heard stops and stamps, but no longer offers "Continue". */
  endTour(tourId: string): void {
    if (this.store.getState().nowPlaying?.tour.id === tourId) this.closePlayer();
    updateTourProgress(this.collaborators.progressStore, tourId, {
      currentStopId: null,
      positionSec: 0,
    });
  }

  /** Stops the sound and clears the lock screen. The tour can be continued. */
  closePlayer(): void {
    this.transport.pause();
    this.store.setState({ nowPlaying: null });
    this.transport.selectTrack(null);
  }

  skipBy(offsetSec: number): void {
    this.transport.seekTo(this.transport.store.getState().positionSec + offsetSec);
  }

  playAdjacentStop(offset: 1 | -1): void {
    const { nowPlaying } = this.store.getState();
    const stop = nowPlaying?.stops[nowPlaying.stopIndex + offset];
    if (stop) this.playStop(nowPlaying, stop.id);
  }

  /** Returns whether the answer is right. A wrong one has no effect. */
  answerQuestion(optionIndex: number): boolean {
    const stop = this.store.getState().nowPlaying?.stop;
    if (!stop || optionIndex !== stop.quizQuestion?.correctIndex) return false;
    markStop(this.collaborators.progressStore, stop, 'answeredStopIds');
    if (this.transport.store.getState().status === 'finished') {
      clearTimeout(this.advanceTimeout);
      this.advanceTimeout = setTimeout(() => this.advanceAutomatically(), ANSWER_DISPLAY_MS);
    }
    return true;
  }

  private selectStop({ tour, stops }: TourContent, stopIndex: number, positionSec: number): void {
    const stop = stops[stopIndex];
    if (!stop) return;
    const nowPlaying = { tour, stops, stop, stopIndex };
    this.transport.pause();
    this.store.setState({ nowPlaying });
    updateTourProgress(this.collaborators.progressStore, tour.id, {
      currentStopId: stop.id,
      positionSec,
    });
    this.transport.selectTrack(this.collaborators.buildTrack(nowPlaying), positionSec);
  }

  // This also runs while the phone is locked, where Android suspends timers: it must use none.
  private advanceAutomatically(): void {
    const { nowPlaying } = this.store.getState();
    if (!nowPlaying || !this.collaborators.preferencesStore.getState().isAutoAdvanceEnabled) return;
    const { tour, stops, stop, stopIndex } = nowPlaying;
    const nextStop = stops[stopIndex + 1];
    if (!nextStop || !hasStamp(this.getProgress(tour.id), stop)) return;

    this.selectStop(nowPlaying, stopIndex + 1, 0);
    // A video needs the screen and earphones, so it waits for the visitor.
    if (nextStop.mediaType === 'audio') this.transport.play();
  }

  private savePosition(positionSec: number, isPlaying: boolean): void {
    const stop = this.store.getState().nowPlaying?.stop;
    if (!stop) return;
    const { progressStore } = this.collaborators;
    if (positionSec >= stop.durationSec * HEARD_FRACTION) {
      markStop(progressStore, stop, 'heardStopIds');
    }
    const resumePositionSec = positionSec < stop.durationSec ? positionSec : 0;
    const driftSec = Math.abs(resumePositionSec - this.getProgress(stop.tourId).positionSec);
    if (driftSec > (isPlaying ? POSITION_SAVE_INTERVAL_SEC : 0)) {
      updateTourProgress(progressStore, stop.tourId, { positionSec: resumePositionSec });
    }
  }

  private getProgress(tourId: string) {
    return getTourProgress(this.collaborators.progressStore.getState(), tourId);
  }
}

/** Returns the stop that "Continue" plays, if the tour is in progress. */
export function findResumeStop(content: TourContent, progress: ProgressState): Stop | undefined {
  const { currentStopId } = getTourProgress(progress, content.tour.id);
  return content.stops.find((stop) => stop.id === currentStopId);
}
