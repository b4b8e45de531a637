import { brandColors } from './colors';

const { white, gold, onGold, burgundy } = brandColors;
const onDarkFill = { glyph: white, selectedOutline: gold };

/** Pins lie on the floor image, which is the same in both schemes. */
export const pinColors = {
  exhibition: { ...onDarkFill, fill: burgundy },
  outlet: { ...onDarkFill, fill: '#2f6b4f' },
  venue: { ...onDarkFill, fill: '#5b4a8a' },
  toilet: { ...onDarkFill, fill: '#2b5c8a' },
  lift: { ...onDarkFill, fill: '#44403c' },
  highlight: { fill: gold, glyph: onGold, selectedOutline: onGold },
};

export type PinColors = { fill: string; glyph: string; selectedOutline: string };

export const pinShadow = '0px 2px 6px rgba(0, 0, 0, 0.55)';
