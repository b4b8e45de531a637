import { describeFloorAndWing, describeOpening } from '@/components/listings/listing-text';
import type { IconName } from '@/components/ui/icon';
import { commonStrings } from '@/i18n/common';
import { listingStrings, outletStrings } from '@/i18n/listings';
import { mapStrings } from '@/i18n/map';
import { joinDetails } from '@/lib/format/format-quantities';
import type { MapFeature } from '@/lib/map/map-features';
import { type PinColors, pinColors } from '@/theme/pin-colors';
import type { ImageFields, Museum, Outlet } from '@/types/catalog';

const OUTLET_ICONS: Record<Outlet['type'], IconName> = {
  restaurant: 'restaurant',
  cafe: 'cafe',
  shop: 'bag-handle',
};

const SYMBOLS = {
  exhibition: { icon: 'image', colors: pinColors.exhibition },
  stop: { icon: 'headset', colors: pinColors.highlight },
  artwork: { icon: 'color-palette', colors: pinColors.highlight },
  room: { icon: 'flag', colors: pinColors.highlight },
  venue: { icon: 'people', colors: pinColors.venue },
  toilet: { icon: 'woman', secondIcon: 'man', colors: pinColors.toilet },
  lift: { icon: 'swap-vertical', colors: pinColors.lift },
} as const;

type SymbolAppearance = { icon: IconName; secondIcon?: IconName; colors: PinColors };

export function getFeatureSymbol(feature: MapFeature): SymbolAppearance {
  return feature.kind === 'outlet'
    ? { icon: OUTLET_ICONS[feature.outlet.type], colors: pinColors.outlet }
    : SYMBOLS[feature.kind];
}

type FeatureSummary = { title: string; eyebrow: string; image?: ImageFields };

/** A feature takes its title from its record. A pin's own name is that of its room. */
export function summarizeFeature(feature: MapFeature, today: string): FeatureSummary {
  switch (feature.kind) {
    case 'exhibition': {
      const { exhibition } = feature;
      const eyebrow =
        describeOpening(exhibition, today) ?? listingStrings.exhibitionKinds[exhibition.kind];
      return { title: exhibition.title, eyebrow, image: exhibition };
    }
    case 'outlet': {
      const { outlet } = feature;
      return { title: outlet.name, eyebrow: outletStrings.types[outlet.type], image: outlet };
    }
    case 'stop': {
      const { stop } = feature;
      return { title: stop.title, eyebrow: mapStrings.stop(stop.order), image: stop };
    }
    case 'artwork': {
      const { artwork } = feature;
      return { title: artwork.title, eyebrow: mapStrings.kinds.artwork, image: artwork };
    }
    default:
      return { title: feature.pin.name, eyebrow: mapStrings.kinds[feature.kind] };
  }
}

/** Returns the name of the feature's room, unless that would repeat its title or type. */
export function getRoomName({ kind, pin }: MapFeature): string | null {
  return kind === 'exhibition' || kind === 'stop' || kind === 'artwork' ? pin.name : null;
}

/** Names either the room or the building, because both would not fit on one line. */
export function describeFeatureLocation(feature: MapFeature, museum: Museum): string {
  const { pin } = feature;
  const roomName = getRoomName(feature);
  return roomName
    ? joinDetails(roomName, commonStrings.floorAndWing(pin.level, pin.wing))
    : describeFloorAndWing(pin, museum);
}
