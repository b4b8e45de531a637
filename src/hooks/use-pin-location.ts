import { commonStrings } from '@/i18n/common';

import { useCatalog } from './use-catalog';

/** Returns "Floor 2, Wing A" for a pin, or undefined if there is none. */
export function usePinLocation(pinId: string | null | undefined): string | undefined {
  const pin = useCatalog().pinsById.get(pinId ?? '');
  return pin && commonStrings.floorAndWing(pin.level, pin.wing);
}
