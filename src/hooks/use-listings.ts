import { useMemo } from 'react';

import { getExhibitionPhase } from '@/lib/catalog/catalog-index';
import { listScheduledEvents } from '@/lib/listings/listings';
import type { Exhibition, MuseumEvent } from '@/types/catalog';

import { useMuseumDate, useNowMs } from './use-app-status';
import { useCatalog } from './use-catalog';

export function useScheduledEvents(): MuseumEvent[] {
  const catalog = useCatalog();
  const nowMs = useNowMs();
  return useMemo(() => listScheduledEvents(catalog, nowMs), [catalog, nowMs]);
}

/** Undefined if the event is unpublished or has ended. */
export function useScheduledEvent(eventId: string): MuseumEvent | undefined {
  return useScheduledEvents().find((event) => event.id === eventId);
}

/** Undefined if the exhibition is unpublished or has ended. */
export function useListedExhibition(exhibitionId: string): Exhibition | undefined {
  const today = useMuseumDate();
  const exhibition = useCatalog().exhibitionsById.get(exhibitionId);
  return exhibition && getExhibitionPhase(exhibition, today) !== 'ended' ? exhibition : undefined;
}
