import type { Subscribe } from './subscription';

export type AudioOutputState = {
  /** Headphones, a hearing aid, or any other output that is not built in. */
  hasExternalOutput: boolean;
  hasEarpiece: boolean;
};

export interface AudioOutput {
  getState(): AudioOutputState;
  subscribe: Subscribe<AudioOutputState>;
  /** Calls must not overlap. */
  setEarpieceEnabled(isEnabled: boolean): Promise<void>;
}
