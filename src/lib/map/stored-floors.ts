import { getFloorFile } from '@/lib/media/media-file';
import type { MediaLibrary } from '@/lib/media/media-library';
import type { MapFloor } from '@/types/catalog';

/** The latest version of each floor whose image is on the phone. */
export type StoredFloorsState = { floors: MapFloor[] };

/** Returns `floor` if its image is stored, or else the earlier version of it in `storedFloors`. */
export function findStoredFloor(
  floor: MapFloor,
  storedFloors: MapFloor[],
  mediaLibrary: MediaLibrary,
): MapFloor | undefined {
  return [floor, ...storedFloors].find(
    (candidate) => candidate.level === floor.level && mediaLibrary.hasFile(getFloorFile(candidate)),
  );
}
