import type { FloorMap } from '@/device/floor-map';

export class FakeFloorMap implements FloorMap {}
