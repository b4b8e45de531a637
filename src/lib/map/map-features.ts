import { type CatalogIndex, getExhibitionPhase } from '@/lib/catalog/catalog-index';
import type { Artwork, Exhibition, MapPin, Outlet, Stop, TourContent } from '@/types/catalog';

/** A pin with the record that it marks. `id` is the pin's, except that a stop has its own. */
export type MapFeature = { id: string; pin: MapPin } & (
  | { kind: 'exhibition'; exhibition: Exhibition }
  | { kind: 'outlet'; outlet: Outlet }
  | { kind: 'stop'; stop: Stop; content: TourContent }
  | { kind: 'artwork'; artwork: Artwork }
  | { kind: 'venue' | 'room' | 'toilet' | 'lift' }
);

/** The features that a map offers, and the one that is selected when it opens. */
export type MapContent = { features: MapFeature[]; initialFeatureId?: string };

const KIND_ORDER: MapFeature['kind'][] = [
  'stop',
  'artwork',
  'room',
  'exhibition',
  'outlet',
  'venue',
  'toilet',
  'lift',
];

/** Omits stop pins, and pins whose exhibition has ended or whose record is unpublished. */
export function listMuseumFeatures(catalog: CatalogIndex, today: string): MapFeature[] {
  return catalog.mapPins
    .flatMap((pin) => findMuseumFeature(catalog, pin, today) ?? [])
    .sort((left, right) => KIND_ORDER.indexOf(left.kind) - KIND_ORDER.indexOf(right.kind));
}

/** Adds `pin` to the museum's features if they omit it, as they do an artwork's pin. */
export function buildPinContent(
  museumFeatures: MapFeature[],
  pin: MapPin,
  artworks: Artwork[],
): MapContent {
  const isListed = museumFeatures.some(({ id }) => id === pin.id);
  const features = isListed ? museumFeatures : [buildRoomFeature(pin, artworks), ...museumFeatures];
  return { features, initialFeatureId: pin.id };
}

/** Shows the tour's stops, with only the toilets and lifts beside them. */
export function buildTourMapContent(
  museumFeatures: MapFeature[],
  catalog: CatalogIndex,
  content: TourContent,
  stopId: string | undefined,
): MapContent {
  const stopFeatures = content.stops.flatMap((stop): MapFeature[] => {
    const pin = catalog.pinsById.get(stop.pinId ?? '');
    return pin ? [{ id: stop.id, pin, kind: 'stop', stop, content }] : [];
  });
  return {
    features: [...stopFeatures, ...museumFeatures.filter(isFacility)],
    initialFeatureId: stopId,
  };
}

export function isFacility({ kind }: MapFeature): boolean {
  return kind === 'toilet' || kind === 'lift';
}

/** Keeps one feature for each pin: the selected one, or else the first. */
export function listDistinctPinFeatures(
  features: MapFeature[],
  selectedFeature: MapFeature | undefined,
): MapFeature[] {
  const featuresByPinId = new Map<string, MapFeature>();
  for (const feature of features) {
    if (feature === selectedFeature || !featuresByPinId.has(feature.pin.id)) {
      featuresByPinId.set(feature.pin.id, feature);
    }
  }
  return [...featuresByPinId.values()];
}

function findMuseumFeature(catalog: CatalogIndex, pin: MapPin, today: string): MapFeature | null {
  const base = { id: pin.id, pin };
  switch (pin.category) {
    case 'exhibition': {
      const exhibition = catalog.exhibitionsById.get(pin.refId ?? '');
      const isListed = exhibition && getExhibitionPhase(exhibition, today) !== 'ended';
      return isListed ? { ...base, kind: 'exhibition', exhibition } : null;
    }
    case 'outlet': {
      const outlet = catalog.outletsById.get(pin.refId ?? '');
      return outlet ? { ...base, kind: 'outlet', outlet } : null;
    }
    case 'facility':
      return { ...base, kind: pin.facilityType ?? 'venue' };
    case 'venue':
      return { ...base, kind: 'venue' };
    case 'stop':
      return null;
  }
}

/** Names the artwork only if it is alone at `pin`, and never reveals an app-only one. */
function buildRoomFeature(pin: MapPin, artworks: Artwork[]): MapFeature {
  const [artwork, ...otherArtworks] = artworks.filter(({ pinId }) => pinId === pin.id);
  return artwork && !artwork.exclusive && otherArtworks.length === 0
    ? { id: pin.id, pin, kind: 'artwork', artwork }
    : { id: pin.id, pin, kind: 'room' };
}
