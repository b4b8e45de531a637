import type { Subscribe } from './subscription';

/** Acceleration in g with Android's signs: y is +1 when upright, and z is +1 when face up. */
export type MotionSample = { x: number; y: number; z: number; timestampMs: number };

export interface MotionSensor {
  /** The sensor runs only while it has a listener. */
  subscribe: Subscribe<MotionSample>;
}
