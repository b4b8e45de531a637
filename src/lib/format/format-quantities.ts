export const BYTES_PER_MEGABYTE = 1_000_000;

/** Formats 65 as "1:05". */
export function formatDuration(durationSec: number): string {
  const wholeSeconds = Math.max(0, Math.floor(durationSec));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Formats 4,800,000 as "4.8 MB", with a no-break space. */
export function formatMegabytes(byteCount: number): string {
  const megabytes = byteCount / BYTES_PER_MEGABYTE;
  return `${megabytes.toFixed(megabytes < 100 ? 1 : 0)}\u00a0MB`;
}

/** Formats (1, "stop") as "1 stop" and (2, "stop") as "2 stops". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
