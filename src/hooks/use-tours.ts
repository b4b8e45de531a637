import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { listPlayableTours } from '@/lib/downloads/playable-tours';
import { findResumeStop } from '@/lib/playback/playback-controller';
import { getTourProgress, type TourProgress } from '@/lib/playback/tour-progress';
import type { Stop, TourContent } from '@/types/catalog';

import { useMuseumDate } from './use-app-status';
import { useCatalog } from './use-catalog';
import { useServices } from './use-services';

export function useToursOnShow(): TourContent[] {
  const catalog = useCatalog();
  const today = useMuseumDate();
  const downloads = useStore(useServices().downloadsStore, (state) => state.downloads);
  return useMemo(() => listPlayableTours(catalog, today, downloads), [catalog, today, downloads]);
}

/** Undefined if the tour is unpublished or its exhibition is not on show. */
export function useTourContent(tourId: string | null | undefined): TourContent | undefined {
  return useToursOnShow().find(({ tour }) => tour.id === tourId);
}

/** Omits the position, so that saving it re-renders nothing. */
export function useTourProgress(tourId: string): Omit<TourProgress, 'positionSec'> {
  return useStore(
    useServices().progressStore,
    useShallow((state) => {
      const { currentStopId, heardStopIds, answeredStopIds } = getTourProgress(state, tourId);
      return { currentStopId, heardStopIds, answeredStopIds };
    }),
  );
}

export function useResumeStop(content: TourContent | undefined): Stop | undefined {
  return useStore(
    useServices().progressStore,
    (state) => content && findResumeStop(content, state),
  );
}

/** The last tour played if it is unfinished, or else any other unfinished tour. */
export function useTourInProgress(): TourContent | undefined {
  const tours = useToursOnShow();
  return useStore(useServices().progressStore, (state) => {
    const unfinishedTours = tours.filter((content) => findResumeStop(content, state));
    return unfinishedTours.find(({ tour }) => tour.id === state.lastTourId) ?? unfinishedTours[0];
  });
}
