import type { CatalogDelta, CoreCatalog } from '@/types/catalog';

export function applyCoreDelta(
  base: CoreCatalog,
  changes: CoreCatalog,
  removedIds: CatalogDelta['removedIds'],
): CoreCatalog {
  return {
    ...changes,
    exhibitions: mergeRecords(base.exhibitions, changes.exhibitions, removedIds.exhibitions),
    events: mergeRecords(base.events, changes.events, removedIds.events),
    outlets: mergeRecords(base.outlets, changes.outlets, removedIds.outlets),
    tours: mergeRecords(base.tours, changes.tours, removedIds.tours),
    stops: mergeRecords(base.stops, changes.stops, removedIds.stops),
    mapPins: mergeRecords(base.mapPins, changes.mapPins, removedIds.mapPins),
  };
}

/** Returns the records sorted by id, as in a full sync, or `base` itself if nothing changed. */
export function mergeRecords<Item extends { id: string }>(
  base: Item[],
  changed: Item[],
  removedIds: string[],
): Item[] {
  const outdatedIds = new Set([...removedIds, ...changed.map((item) => item.id)]);
  if (outdatedIds.size === 0) return base;
  return [...base.filter((item) => !outdatedIds.has(item.id)), ...changed].sort((left, right) =>
    left.id < right.id ? -1 : 1,
  );
}
