import { router } from 'expo-router';
import { useStore } from 'zustand';

import type { TransportStatus } from '@/lib/playback/media-transport';
import type { NowPlaying } from '@/lib/playback/playback-controller';
import type { TourContent } from '@/types/catalog';

import { useServices } from './use-services';

export function useNowPlaying(): NowPlaying | null {
  return useStore(useServices().playback.store, (state) => state.nowPlaying);
}

export function usePlaybackStatus(): TransportStatus {
  return useStore(useServices().playback.transport.store, (state) => state.status);
}

/** Re-renders several times a second, so call it only in the smallest component that needs it. */
export function usePlaybackPosition(): number {
  return useStore(useServices().playback.transport.store, (state) => state.positionSec);
}

/** Actions that also move to the screen which shows their result. */
export function useTourActions() {
  const { playback } = useServices();
  return {
    openTour(content: TourContent): void {
      playback.playTour(content);
      router.navigate('/player');
    },
    openStop(content: TourContent, stopId: string): void {
      playback.playStop(content, stopId);
      router.navigate('/player');
    },
    /** For a screen that has done its job once the stop plays, so that Back skips it. */
    replaceWithStop(content: TourContent, stopId: string): void {
      playback.playStop(content, stopId);
      router.replace('/player');
    },
    finishTour(tourId: string): void {
      router.replace(`/tour/${tourId}/finish`);
      playback.endTour(tourId);
    },
  };
}
