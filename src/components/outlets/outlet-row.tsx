import { router } from 'expo-router';

import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { usePinLocation } from '@/hooks/use-pin-location';
import { outletStrings } from '@/i18n/listings';
import { joinDetails } from '@/lib/format/format-quantities';
import type { Outlet } from '@/types/catalog';

export function OutletRow({ outlet }: { outlet: Outlet }) {
  return (
    <ThumbnailRow
      image={outlet}
      title={outlet.name}
      details={joinDetails(outletStrings.types[outlet.type], usePinLocation(outlet.pinId))}
      onPress={() => router.push({ pathname: '/dine-and-shop', params: { outletId: outlet.id } })}
    />
  );
}
