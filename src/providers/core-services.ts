import { QueryClient } from '@tanstack/react-query';

import type { Device } from '@/device/device';
import type { Unsubscribe } from '@/device/subscription';
import { createApiClient } from '@/lib/api/api-client';
import { CatalogRepository } from '@/lib/catalog/catalog-repository';
import { CatalogStorage } from '@/lib/catalog/catalog-storage';
import { MediaLibrary } from '@/lib/media/media-library';
import { fetchCatalog } from '@/services/catalog.service';
import { createAppStatusStore, subscribeToResume } from '@/store/app-status-store';
import { loadPreferencesStore } from '@/store/preferences-store';
import { createToastStore } from '@/store/toast-store';

const CLOCK_INTERVAL_MS = 30_000;
const QUERY_STALE_TIME_MS = 60_000;

export type CoreServices = Awaited<ReturnType<typeof loadCoreServices>>;

/** Creates what every feature uses, from storage alone. */
export async function loadCoreServices(device: Device) {
  const { fileStorage, keyValueStorage, reportError } = device;
  const apiClient = createApiClient(device);
  const mediaLibrary = new MediaLibrary(fileStorage.openDirectory('media'), device.apiUrl);
  const catalogRepository = new CatalogRepository({
    storage: new CatalogStorage(fileStorage.openDirectory('catalog'), keyValueStorage),
    fetchCatalog: (knownRevision) => fetchCatalog(apiClient, knownRevision),
    reportError,
  });
  const [preferencesStore] = await Promise.all([
    loadPreferencesStore(device),
    catalogRepository.loadStoredCatalog(),
    mediaLibrary.loadStoredFiles().catch(reportError),
  ]);

  return {
    device,
    apiClient,
    catalogRepository,
    mediaLibrary,
    preferencesStore,
    appStatusStore: createAppStatusStore(),
    toastStore: createToastStore(),
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { staleTime: QUERY_STALE_TIME_MS, retry: 1, networkMode: 'always' },
        mutations: { networkMode: 'always' },
      },
    }),
  };
}

export function startCoreServices(services: CoreServices): Unsubscribe[] {
  const { device, appStatusStore, catalogRepository, queryClient } = services;
  const clockInterval = setInterval(
    () => appStatusStore.setState({ nowMs: Date.now() }),
    CLOCK_INTERVAL_MS,
  );
  void catalogRepository.syncCatalog();
  return [
    device.subscribeToConnectivity((isOnline) => appStatusStore.setState({ isOnline })),
    device.subscribeToForeground((isForeground) =>
      appStatusStore.setState({ isForeground, nowMs: Date.now() }),
    ),
    subscribeToResume(appStatusStore, () => {
      void catalogRepository.syncCatalog();
      void queryClient.invalidateQueries();
    }),
    () => clearInterval(clockInterval),
    () => queryClient.clear(),
  ];
}
