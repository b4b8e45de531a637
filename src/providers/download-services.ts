import { shallow } from 'zustand/shallow';

import type { Unsubscribe } from '@/device/subscription';
import { listFavourites } from '@/lib/account/account-state';
import { DownloadManager } from '@/lib/downloads/download-manager';
import { findStoredFloor } from '@/lib/map/stored-floors';
import {
  CatalogImagePrefetcher,
  listCatalogImageFiles,
} from '@/lib/media/catalog-image-prefetcher';
import { getFloorFile, getImageFile, listTourFiles, type MediaFile } from '@/lib/media/media-file';
import { loadDownloadsStore } from '@/store/downloads-store';
import { loadStoredFloorsStore } from '@/store/stored-floors-store';

import type { AccountServices } from './account-services';
import type { CoreServices } from './core-services';
import type { PlaybackServices } from './playback-services';

type RequiredServices = CoreServices & PlaybackServices & AccountServices;
type DownloadServices = Awaited<ReturnType<typeof loadDownloadServices>>;

export async function loadDownloadServices(services: RequiredServices) {
  const { device, mediaLibrary, catalogRepository, playback, accountStore } = services;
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

  /** The images that must show offline without a tour download, most important first. */
  function listOfflineImageFiles(): MediaFile[] {
    const { catalog, artworkIndex } = catalogRepository.store.getState();
    const favouriteFiles = listFavourites(accountStore.getState()).flatMap(({ artworkId }) => {
      const artwork = artworkIndex?.artworksById.get(artworkId);
      return (artwork && getImageFile(artwork, 'thumbnail')) ?? [];
    });
    return catalog ? [...listCatalogImageFiles(catalog, artworkIndex), ...favouriteFiles] : [];
  }

  function deleteUnusedMedia(): void {
    const { catalog, artworkIndex } = catalogRepository.store.getState();
    const { nowPlaying } = playback.store.getState();
    // Without the whole catalogue, a file that is in use would look unused.
    if (!catalog || !artworkIndex) return;
    mediaLibrary
      .deleteFilesExcept([
        ...listOfflineImageFiles(),
        ...storedFloorsStore.getState().floors.map(getFloorFile),
        ...downloadManager.listRetainedFiles(),
        // The stop that is playing may be an older version than the one in its tour.
        ...(nowPlaying ? listTourFiles({ tour: nowPlaying.tour, stops: [nowPlaying.stop] }) : []),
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
    listOfflineImageFiles,
    deleteUnusedMedia,
    updateStoredFloors,
  };
}

export function startDownloadServices(
  services: RequiredServices & DownloadServices,
): Unsubscribe[] {
  const { catalogRepository, mediaLibrary, playback, accountStore, downloadManager } = services;
  const { listOfflineImageFiles, deleteUnusedMedia, updateStoredFloors } = services;
  const imagePrefetcher = new CatalogImagePrefetcher(mediaLibrary);
  downloadManager.resumeDownloads();
  return [
    catalogRepository.store.subscribe(({ catalog, isSyncing, syncFailure }, previous) => {
      const didSync = previous.isSyncing && !isSyncing && !syncFailure;
      if (!catalog || !didSync) return;
      downloadManager.updateDownloads(catalog);
      updateStoredFloors();
      deleteUnusedMedia();
      imagePrefetcher.prefetchFiles(listOfflineImageFiles());
    }),
    accountStore.store.subscribe(({ favourites }, previous) => {
      if (favourites !== previous.favourites)
        imagePrefetcher.prefetchFiles(listOfflineImageFiles());
    }),
    mediaLibrary.store.subscribe(updateStoredFloors),
    // On weak Wi-Fi, a visitor who is waiting for sound needs all of the bandwidth.
    playback.transport.store.subscribe(({ status }) =>
      status === 'loading' ? imagePrefetcher.pause() : imagePrefetcher.resume(),
    ),
    () => imagePrefetcher.pause(),
    () => downloadManager.dispose(),
  ];
}
