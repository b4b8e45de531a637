import { getExhibitionPhase } from '@/lib/catalog/catalog-index';
import type { Artwork, Exhibition } from '@/types/catalog';

import { useMuseumDate } from './use-app-status';
import { useCatalog } from './use-catalog';
import { usePinLocation } from './use-pin-location';

type Placement = { exhibition?: Exhibition; pinId?: string; location?: string };

/** Where `artwork` hangs. All fields are undefined once its exhibition has ended. */
export function useArtworkPlacement(artwork: Artwork): Placement {
  const { exhibitionsById, stopsById } = useCatalog();
  const today = useMuseumDate();
  const exhibition = exhibitionsById.get(artwork.exhibitionId ?? '');
  const pinId = artwork.pinId ?? stopsById.get(artwork.stopId ?? '')?.pinId ?? exhibition?.pinId;
  const location = usePinLocation(pinId);
  const hasEnded = exhibition !== undefined && getExhibitionPhase(exhibition, today) === 'ended';
  return hasEnded ? {} : { exhibition, pinId, location };
}
