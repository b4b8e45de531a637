import type { Device } from '@/device/device';
import type { Unsubscribe } from '@/device/subscription';

import { loadCoreServices, startCoreServices } from './core-services';
import { loadDownloadServices, startDownloadServices } from './download-services';
import { loadPlaybackServices, startPlaybackServices } from './playback-services';

export type AppServices = Awaited<ReturnType<typeof loadAppServices>>;

/** Builds the app's long-lived objects from storage. It makes no request and sets no timer. */
export async function loadAppServices(device: Device) {
  const core = await loadCoreServices(device);
  const playback = await loadPlaybackServices(core);
  const downloads = await loadDownloadServices({ ...core, ...playback });
  return {
    ...core,
    ...playback,
    ...downloads,
  };
}

/** Starts syncing, downloading and listening to the device. The first screen is already shown. */
export function startAppServices(services: AppServices): Unsubscribe {
  const unsubscribes = [
    ...startCoreServices(services),
    ...startPlaybackServices(services),
    ...startDownloadServices(services),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
