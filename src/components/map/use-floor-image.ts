import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';
import { getFloorFile } from '@/lib/media/media-file';
import type { MapFloor } from '@/types/catalog';

export type FloorImageState = { id: string; uri: string; isStored: boolean };

/** Gives the stored copy of the floor's image, or the server's until it has been stored. */
export function useFloorImage(floor: MapFloor): FloorImageState {
  const { mediaLibrary } = useServices();
  const file = getFloorFile(floor);
  const isStored = useStore(mediaLibrary.store, () => mediaLibrary.hasFile(file));
  return {
    id: `floor-${floor.level}-v${floor.version}-${isStored ? 'stored' : 'remote'}`,
    uri: mediaLibrary.resolveUri(file),
    isStored,
  };
}
