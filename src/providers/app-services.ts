import type { Device } from '@/device/device';
import type { Unsubscribe } from '@/device/subscription';

import { loadAccountServices, startAccountServices } from './account-services';
import { loadAssistantServices } from './assistant-services';
import { loadCollectionServices } from './collection-services';
import { loadCoreServices, startCoreServices } from './core-services';
import { loadDownloadServices, startDownloadServices } from './download-services';
import { loadPlaybackServices, startPlaybackServices } from './playback-services';

export type AppServices = Awaited<ReturnType<typeof loadAppServices>>;

/** Builds the app's long-lived objects from storage. It makes no request and sets no timer. */
export async function loadAppServices(device: Device) {
  const core = await loadCoreServices(device);
  const [playback, collection, assistant] = await Promise.all([
    loadPlaybackServices(core),
    loadCollectionServices(core),
    loadAssistantServices(core),
  ]);
  const account = await loadAccountServices({ ...core, ...collection, ...assistant });
  const downloads = await loadDownloadServices({ ...core, ...playback, ...account });
  return { ...core, ...playback, ...collection, ...assistant, ...downloads, ...account };
}

/** Starts syncing, downloading and listening to the device. The first screen is already shown. */
export function startAppServices(services: AppServices): Unsubscribe {
  const unsubscribes = [
    ...startCoreServices(services),
    ...startPlaybackServices(services),
    ...startDownloadServices(services),
    ...startAccountServices(services),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
