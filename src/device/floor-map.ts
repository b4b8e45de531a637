export type FloorMap = Record<never, never>;
