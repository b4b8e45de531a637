import type { Artwork } from '@/types/catalog';

import { selectTerms } from './search-query';
import { foldText } from './search-terms';
import { TimeSlicer } from './time-slicer';

// Enough to fill several screens, and few enough to index between two keystrokes.
const MAX_CANDIDATE_COUNT = 100;

/** Scans for the first artworks that contain every term of `text` outside their `body`. */
export async function listCandidateArtworks(
  artworks: Artwork[],
  text: string,
  signal?: AbortSignal,
): Promise<Artwork[]> {
  const terms = selectTerms(text);
  const slicer = new TimeSlicer();
  const candidates: Artwork[] = [];
  for (const artwork of artworks) {
    const { title, artist, year, medium, accessionNumber } = artwork;
    const labelText = foldText(`${title} ${artist} ${year} ${medium} ${accessionNumber ?? ''}`);
    if (terms.every((term) => labelText.includes(term))) candidates.push(artwork);
    if (candidates.length === MAX_CANDIDATE_COUNT || signal?.aborted) break;
    if (slicer.isSliceExpired) await slicer.yieldToEventLoop();
  }
  return candidates;
}
