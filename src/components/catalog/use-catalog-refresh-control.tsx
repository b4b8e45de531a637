import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { brandColors } from '@/theme/colors';

/** Pull to refresh. It spins only for the visitor's own pull, and not for a background sync. */
export function useCatalogRefreshControl(topOffset = 0): ReactElement<RefreshControlProps> {
  const { catalogRepository } = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshCatalog(): Promise<void> {
    setIsRefreshing(true);
    await catalogRepository.syncCatalog();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshCatalog}
      progressViewOffset={topOffset}
      tintColor={brandColors.gold}
      colors={[brandColors.gold]}
    />
  );
}
