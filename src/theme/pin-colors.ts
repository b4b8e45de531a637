import { brandColors } from './colors';

const { white, gold, onGold, burgundy } = brandColors;

/** Pins lie on the floor image, which is the same in both schemes. */
export const pinColors = {
  exhibition: { glyph: white, fill: burgundy },
  outlet: { glyph: white, fill: '#2f6b4f' },
  venue: { glyph: white, fill: '#5b4a8a' },
  toilet: { glyph: white, fill: '#2b5c8a' },
  lift: { glyph: white, fill: '#44403c' },
  highlight: { glyph: onGold, fill: gold },
};

export type PinColors = { fill: string; glyph: string };

export const pinShadow = '0px 2px 6px rgba(0, 0, 0, 0.55)';
