export type Camera = Record<never, never>;
