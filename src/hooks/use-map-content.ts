import { useMemo } from 'react';

import {
  buildPinContent,
  buildTourMapContent,
  listMuseumFeatures,
  type MapContent,
} from '@/lib/map/map-features';

import { useMuseumDate } from './use-app-status';
import { useArtworkIndex, useCatalog } from './use-catalog';
import { useTourContent } from './use-tours';

export type MapTarget = { pinId?: string; tourId?: string; stopId?: string };

/** Undefined if the target's pin or tour is no longer published or on show. */
export function useMapContent({ pinId, tourId, stopId }: MapTarget): MapContent | undefined {
  const catalog = useCatalog();
  const today = useMuseumDate();
  const artworks = useArtworkIndex()?.artworks;
  const tourContent = useTourContent(tourId);

  return useMemo(() => {
    const features = listMuseumFeatures(catalog, today);
    if (tourId) return tourContent && buildTourMapContent(features, catalog, tourContent, stopId);
    if (!pinId) return { features };
    const pin = catalog.pinsById.get(pinId);
    return pin && buildPinContent(features, pin, artworks ?? []);
  }, [catalog, today, artworks, tourContent, pinId, tourId, stopId]);
}
