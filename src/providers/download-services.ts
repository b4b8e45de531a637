import { shallow } from 'zustand/shallow';

import type { Unsubscribe } from '@/device/subscription';
import { DownloadManager } from '@/lib/downloads/download-manager';
import { findStoredFloor } from '@/lib/map/stored-floors';
import {
  CatalogImagePrefetcher,
  listCatalogImageFiles,
} from '@/lib/media/catalog-image-prefetcher';
import { getFloorFile, listTourFiles } from '@/lib/media/media-file';
import { loadDownloadsStore } from '@/store/downloads-store';
import { loadStoredFloorsStore } from '@/store/stored-floors-store';

import type { CoreServices } from './core-services';
import type { PlaybackServices } from './playback-services';

type DownloadServices = Awaited<ReturnType<typeof loadDownloadServices>>;

export async function loadDownloadServices(services: CoreServices & PlaybackServices) {
  const { device, mediaLibrary, catalogRepository, playback } = services;
  const [downloadsStore, storedFloorsStore] = await Promise.all([
    loadDownloadsStore(device),
    loadStoredFloorsStore(device),
  ]);
  const downloadManager = new DownloadManager({
    store: downloadsStore,
    mediaLibrary,
    getFreeByteCount: () => device.fileStorage.getFreeByteCount(),
    onFilesReleased: deleteUnusedMedia,
  });

  function deleteUnusedMedia(): void {
    const { catalog, artworkIndex } = catalogRepository.store.getState();
    const { nowPlaying } = playback.store.getState();
    // Without the whole catalogue, a file that is in use would look unused.
    if (!catalog || !artworkIndex) return;
    mediaLibrary
      .deleteFilesExcept([
        ...listCatalogImageFiles(catalog, artworkIndex),
        ...storedFloorsStore.getState().floors.map(getFloorFile),
        ...downloadManager.listRetainedFiles(),
        ...(nowPlaying ? listTourFiles(nowPlaying) : []),
      ])
      .catch(device.reportError);
  }

  /** Releases a replaced floor image only once its successor is stored. */
  function updateStoredFloors(): void {
    const { catalog } = catalogRepository.store.getState();
    if (!catalog) return;
    const previousFloors = storedFloorsStore.getState().floors;
    const floors = catalog.mapFloors.flatMap(
      (floor) => findStoredFloor(floor, previousFloors, mediaLibrary) ?? [],
    );
    if (shallow(floors, previousFloors)) return;
    storedFloorsStore.setState({ floors });
    deleteUnusedMedia();
  }

  return {
    downloadsStore,
    storedFloorsStore,
    downloadManager,
    deleteUnusedMedia,
    updateStoredFloors,
  };
}

export function startDownloadServices(
  services: CoreServices & PlaybackServices & DownloadServices,
): Unsubscribe[] {
  const { catalogRepository, mediaLibrary, playback, downloadManager } = services;
  const { deleteUnusedMedia, updateStoredFloors } = services;
  const imagePrefetcher = new CatalogImagePrefetcher(mediaLibrary);
  downloadManager.resumeDownloads();
  return [
    catalogRepository.store.subscribe(
      ({ catalog, artworkIndex, isSyncing, syncFailure }, previous) => {
        const didSync = previous.isSyncing && !isSyncing && !syncFailure;
        if (!catalog || !didSync) return;
        downloadManager.updateDownloads(catalog);
        updateStoredFloors();
        deleteUnusedMedia();
        imagePrefetcher.prefetchFiles(listCatalogImageFiles(catalog, artworkIndex));
      },
    ),
    mediaLibrary.store.subscribe(updateStoredFloors),
    // On weak Wi-Fi, a visitor who is waiting for sound needs all of the bandwidth.
    playback.transport.store.subscribe(({ status }) =>
      status === 'loading' ? imagePrefetcher.pause() : imagePrefetcher.resume(),
    ),
    () => imagePrefetcher.pause(),
    () => downloadManager.dispose(),
  ];
}
