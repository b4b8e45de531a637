import { getExhibitionPhase } from '@/lib/catalog/catalog-index';
import type { Artwork, Exhibition } from '@/types/catalog';

/** Lists the works of `exhibitionId`, or all if it is undefined. Works with a picture come first. */
export function listCollection(artworks: Artwork[], exhibitionId: string | undefined): Artwork[] {
  const works = artworks.filter(
    (artwork) => !exhibitionId || artwork.exhibitionId === exhibitionId,
  );
  return works
    .filter(({ imageUrl }) => imageUrl !== null)
    .concat(works.filter(({ imageUrl }) => imageUrl === null));
}

/**
 * Lists the exhibitions that have works and have not ended. `firstExhibitionId` comes first, so that
 * its chip is in view, and is listed even without works.
 */
export function listFilterExhibitions(
  exhibitions: Exhibition[],
  artworks: Artwork[],
  today: string,
  firstExhibitionId: string | undefined,
): Exhibition[] {
  const idsWithWorks = new Set(artworks.map(({ exhibitionId }) => exhibitionId));
  const listed = exhibitions.filter(
    (exhibition) => getExhibitionPhase(exhibition, today) !== 'ended',
  );
  return [
    ...listed.filter(({ id }) => id === firstExhibitionId),
    ...listed.filter(({ id }) => id !== firstExhibitionId && idsWithWorks.has(id)),
  ];
}
