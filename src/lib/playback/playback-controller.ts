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
    const stop = content.stops[stopIndex];
    if (!stop) return;
    if (this.store.getState().nowPlaying?.stop.id !== stopId) {
      const { currentStopId, positionSec } = this.getProgress(content.tour.id);
      // Staff may have replaced the recording with a shorter one.
      const canResume = currentStopId === stopId && positionSec < stop.durationSec;
      this.selectStop(content, stopIndex, canResume ? positionSec : 0);
    }
    this.transport.play();
  }

  /** Starts a tour, or continues it where the visitor left it. A completed one starts afresh. */
  playTour(content: TourContent): void {
    const resumeStop = findResumeStop(content, this.collaborators.progressStore.getState());
    const progress = this.getProgress(content.tour.id);
    if (resumeStop) this.playStop(content, resumeStop.id);
    else if (content.stops.every((stop) => hasStamp(progress, stop))) this.restartTour(content);
    else this.playFirstStop(content);
  }

  /** Forgets heard stops and stamps, and plays the first stop. */
  restartTour(content: TourContent): void {
    this.closePlayer();
    updateTourProgress(this.collaborators.progressStore, content.tour.id, EMPTY_TOUR_PROGRESS);
    this.playFirstStop(content);
  }

  /** Applies staff's changes to the tour in the player. Closes it if its stop was withdrawn. */
  updateContent(content: TourContent | undefined): void {
    const currentStop = this.store.getState().nowPlaying?.stop;
    if (!currentStop) return;
    const stopIndex = content?.stops.findIndex(({ id }) => id === currentStop.id) ?? -1;
    const newStop = content?.stops[stopIndex];
    if (!content || !newStop) return this.closePlayer();
    // A replaced recording plays to its end, with its own duration and transcript.
    const stop = newStop.mediaUrl === currentStop.mediaUrl ? newStop : currentStop;
    this.store.setState({ nowPlaying: { ...content, stop, stopIndex } });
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

  private playFirstStop(content: TourContent): void {
    const [firstStop] = content.stops;
    if (firstStop) this.playStop(content, firstStop.id);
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
