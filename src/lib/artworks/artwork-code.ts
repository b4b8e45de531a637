import type { Artwork } from '@/types/catalog';

export const MIN_CODE_LENGTH = 6;
export const MAX_CODE_LENGTH = 12;

const PAYLOAD_PREFIX = 'GX:';
const CODE_PATTERN = new RegExp(`^[A-Z0-9]{${MIN_CODE_LENGTH},${MAX_CODE_LENGTH}}$`);
// Phone keyboards substitute typographic dashes for a typed hyphen.
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

export function isValidCode(code: string): boolean {
  return CODE_PATTERN.test(code);
}

/** Returns the code in a `GX:<code>` payload, or null for any other payload. */
export function parseQrPayload(payload: string): string | null {
  const text = payload.trim().toUpperCase();
  const code = text.slice(PAYLOAD_PREFIX.length);
  return text.startsWith(PAYLOAD_PREFIX) && isValidCode(code) ? code : null;
}

/** Upper-cases `text`, and removes its separators and any payload prefix. */
export function normalizeTypedCode(text: string): string {
  const code = text.replace(SEPARATOR_PATTERN, '').toUpperCase();
  return code.startsWith(PAYLOAD_PREFIX) ? code.slice(PAYLOAD_PREFIX.length) : code;
}

/** The catalogue holds only the SHA-256 of an exclusive artwork's code. */
export function findArtworkByCode(
  artworks: Artwork[],
  code: string,
  codeHash: string,
): Artwork | undefined {
  return artworks.find(({ qrCode, qrCodeHash }) => qrCode === code || qrCodeHash === codeHash);
}
