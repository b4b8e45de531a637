import type { Artwork, CoreCatalog, Exhibition, Stop, Tour, TourContent } from '@/types/catalog';

export type CatalogIndex = ReturnType<typeof buildCatalogIndex>;
export type ArtworkIndex = { artworks: Artwork[]; artworksById: Map<string, Artwork> };

export function buildCatalogIndex(catalog: CoreCatalog) {
  return {
    ...catalog,
    exhibitionsById: indexById(catalog.exhibitions),
    eventsById: indexById(catalog.events),
    outletsById: indexById(catalog.outlets),
    toursById: indexById(catalog.tours),
    stopsById: indexById(catalog.stops),
    pinsById: indexById(catalog.mapPins),
  };
}

export function buildArtworkIndex(artworks: Artwork[]): ArtworkIndex {
  return { artworks, artworksById: indexById(artworks) };
}

/** `today` is the museum's date. */
export function getExhibitionPhase(
  { startDate, endDate }: Exhibition,
  today: string,
): 'upcoming' | 'current' | 'ended' {
  if (startDate > today) return 'upcoming';
  return endDate !== null && endDate < today ? 'ended' : 'current';
}

export function isTourOnShow(catalog: CatalogIndex, tour: Tour, today: string): boolean {
  if (tour.exhibitionId === null) return true;
  const exhibition = catalog.exhibitionsById.get(tour.exhibitionId);
  return exhibition !== undefined && getExhibitionPhase(exhibition, today) === 'current';
}

/** Tours come in the order of their first label number, which staff control. */
export function listToursOnShow(catalog: CatalogIndex, today: string): Tour[] {
  const getFirstLabelNumber = (tour: Tour) => listTourStops(catalog, tour)[0]?.labelNumber ?? 0;
  return catalog.tours
    .filter((tour) => isTourOnShow(catalog, tour, today))
    .sort((left, right) => getFirstLabelNumber(left) - getFirstLabelNumber(right));
}

export function findTourContent(catalog: CatalogIndex, tourId: string): TourContent | undefined {
  const tour = catalog.toursById.get(tourId);
  return tour && { tour, stops: listTourStops(catalog, tour) };
}

function listTourStops(catalog: CatalogIndex, tour: Tour): Stop[] {
  return tour.stopIds.flatMap((stopId) => catalog.stopsById.get(stopId) ?? []);
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
