import { SyncStatus } from '@/components/catalog/sync-status';
import { UnpublishedState } from '@/components/listings/unpublished-state';
import { ScrollScreen } from '@/components/navigation/screen';
import { useCatalog } from '@/hooks/use-catalog';
import { outletStrings } from '@/i18n/listings';

import { OutletCard } from './outlet-card';

/** The outlet that a link names with `firstOutletId` comes first. */
export function DineAndShopScreen({ firstOutletId }: { firstOutletId?: string }) {
  const { outlets } = useCatalog();
  const orderedOutlets = [
    ...outlets.filter(({ id }) => id === firstOutletId),
    ...outlets.filter(({ id }) => id !== firstOutletId),
  ];
  return (
    <ScrollScreen isRefreshable title={outletStrings.title}>
      {orderedOutlets.map((outlet) => (
        <OutletCard key={outlet.id} outlet={outlet} />
      ))}
      {outlets.length === 0 && (
        <UnpublishedState icon="restaurant-outline" {...outletStrings.empty} />
      )}
      <SyncStatus />
    </ScrollScreen>
  );
}
