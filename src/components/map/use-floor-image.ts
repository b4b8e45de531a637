import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';
import { findStoredFloor } from '@/lib/map/stored-floors';
import { getFloorFile } from '@/lib/media/media-file';
import type { MapFloor } from '@/types/catalog';

export type FloorImageState = {
  id: string;
  uri: string;
  isStored: boolean;
  /** The version that `uri` shows. Pins are fractions of its width and height. */
  floor: MapFloor;
};

/** Gives the latest stored image of `catalogFloor`, or the server's while none is stored. */
export function useFloorImage(catalogFloor: MapFloor): FloorImageState {
  const { mediaLibrary, storedFloorsStore } = useServices();
  const storedFloors = useStore(storedFloorsStore, (state) => state.floors);
  const storedFloor = useStore(mediaLibrary.store, () =>
    findStoredFloor(catalogFloor, storedFloors, mediaLibrary),
  );
  const floor = storedFloor ?? catalogFloor;
  return {
    id: `floor-${floor.level}-v${floor.version}-${storedFloor ? 'stored' : 'remote'}`,
    uri: mediaLibrary.resolveUri(getFloorFile(floor)),
    isStored: storedFloor !== undefined,
    floor,
  };
}
