import * as z from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { Stop } from '@/types/catalog';

const tourProgressSchema = z.object({
  /** Where "Continue" resumes. Null before the tour starts and after it ends. */
  currentStopId: z.string().nullable(),
  positionSec: z.number(),
  heardStopIds: z.array(z.string()),
  /** The kids stops whose question was answered. */
  answeredStopIds: z.array(z.string()),
});

export const progressSchema = z.object({
  lastTourId: z.string().nullable(),
  progressByTourId: z.record(z.string(), tourProgressSchema),
});

export type TourProgress = z.infer<typeof tourProgressSchema>;
export type ProgressState = z.infer<typeof progressSchema>;

export const EMPTY_TOUR_PROGRESS: TourProgress = {
  currentStopId: null,
  positionSec: 0,
  heardStopIds: [],
  answeredStopIds: [],
};

export function getTourProgress(state: ProgressState, tourId: string): TourProgress {
  return state.progressByTourId[tourId] ?? EMPTY_TOUR_PROGRESS;
}

export function updateTourProgress(
  store: StoreApi<ProgressState>,
  tourId: string,
  changes: Partial<TourProgress>,
): void {
  store.setState((state) => ({
    lastTourId: tourId,
    progressByTourId: {
      ...state.progressByTourId,
      [tourId]: { ...getTourProgress(state, tourId), ...changes },
    },
  }));
}

export function markStop(
  store: StoreApi<ProgressState>,
  stop: Stop,
  listName: 'heardStopIds' | 'answeredStopIds',
): void {
  const stopIds = getTourProgress(store.getState(), stop.tourId)[listName];
  if (stopIds.includes(stop.id)) return;
  updateTourProgress(store, stop.tourId, { [listName]: [...stopIds, stop.id] });
}

/** A kids stop earns its stamp by its question, or by listening if it has none. */
export function hasStamp(
  progress: Pick<TourProgress, 'heardStopIds' | 'answeredStopIds'>,
  stop: Stop,
): boolean {
  return (stop.quizQuestion ? progress.answeredStopIds : progress.heardStopIds).includes(stop.id);
}
