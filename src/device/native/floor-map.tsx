import type { FloorMap } from '../floor-map';

export const nativeFloorMap: FloorMap = {};
