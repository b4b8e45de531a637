import { useCatalogState } from './use-catalog';
import { useServices } from './use-services';

/** An empty state's action, which syncs the catalogue. */
export function useSyncAction(label: string): { label: string; isBusy: boolean; onPress(): void } {
  const { catalogRepository } = useServices();
  const isBusy = useCatalogState((state) => state.isSyncing);
  return { label, isBusy, onPress: () => void catalogRepository.syncCatalog() };
}
