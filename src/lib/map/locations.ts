import type { MapPin } from '@/types/catalog';

import { isFacility, type MapFeature } from './map-features';

/** A pin has the name of its room, and a room may hold several pins. */
export function getRoomPinIds(pin: MapPin, pins: MapPin[]): Set<string> {
  const roomPins = pins.filter(
    ({ name, level, wing }) => name === pin.name && level === pin.level && wing === pin.wing,
  );
  return new Set(roomPins.map(({ id }) => id));
}

/**
 * Lists the other facilities of the same kind, nearest floor first. Another floor's other wing is
 * omitted if that floor has one in the wing of `facility`.
 */
export function listAlternativeFacilities(
  facility: MapFeature,
  features: MapFeature[],
): MapFeature[] {
  const { level, wing } = facility.pin;
  const alternatives = features.filter(
    ({ id, kind }) => kind === facility.kind && id !== facility.id,
  );
  const levelsWithSameWing = new Set(
    alternatives.filter(({ pin }) => pin.wing === wing).map(({ pin }) => pin.level),
  );
  const getFloorDistance = ({ pin }: MapFeature) => Math.abs(pin.level - level);
  return alternatives
    .filter(
      ({ pin }) => pin.wing === wing || pin.level === level || !levelsWithSameWing.has(pin.level),
    )
    .sort(
      (left, right) =>
        getFloorDistance(left) - getFloorDistance(right) || left.pin.level - right.pin.level,
    );
}

/** Lists the exhibitions, outlets and venues that share a floor with `feature`. */
export function listFloorNeighbors(feature: MapFeature, features: MapFeature[]): MapFeature[] {
  return features.filter(
    (other) =>
      other.pin.level === feature.pin.level && other.id !== feature.id && !isFacility(other),
  );
}
