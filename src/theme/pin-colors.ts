import { brandColors } from './colors';

const { white, gold, onGold, burgundy } = brandColors;

/** Pins lie on the floor image, which is the same in both schemes. */
export const pinColors = {
  exhibition: { fill: burgundy, glyph: white },
  outlet: { fill: '#2f6b4f', glyph: white },
  venue: { fill: '#5b4a8a', glyph: white },
  toilet: { fill: '#2b5c8a', glyph: white },
  lift: { fill: '#44403c', glyph: white },
  highlight: { fill: gold, glyph: onGold },
} as const;

export type PinColors = (typeof pinColors)[keyof typeof pinColors];

export const pinShadow = '0px 2px 6px rgba(0, 0, 0, 0.4)';
