import type { FloorMap } from '@/device/floor-map';

export const previewFloorMap: FloorMap = {};
