import pLimit from 'p-limit';

import type { ArtworkIndex } from '@/lib/catalog/catalog-index';
import { downloadFiles } from '@/lib/downloads/download-files';
import type { CoreCatalog } from '@/types/catalog';

import {
  getFloorFile,
  getImageFile,
  getSilhouetteImage,
  listDistinctFiles,
  type MediaFile,
} from './media-file';
import type { MediaLibrary } from './media-library';

// Few at a time, so that a stop which is streaming keeps most of the bandwidth.
const CONCURRENT_FILE_COUNT = 2;

/** Lists the images that must show offline without a tour download, most important first. */
export function listCatalogImageFiles(
  catalog: CoreCatalog,
  artworkIndex: ArtworkIndex | null,
): MediaFile[] {
  const exclusiveArtworks = artworkIndex?.artworks.filter((artwork) => artwork.exclusive) ?? [];
  const silhouettes = exclusiveArtworks.map(getSilhouetteImage);
  const listings = [
    catalog.museum,
    ...catalog.tours,
    ...catalog.exhibitions,
    ...catalog.outlets,
    ...catalog.events,
    ...exclusiveArtworks,
  ];
  return listDistinctFiles([
    ...catalog.mapFloors.map(getFloorFile),
    ...[...listings, ...silhouettes, ...catalog.stops].map((image) =>
      getImageFile(image, 'thumbnail'),
    ),
    ...listings.map((image) => getImageFile(image, 'full')),
  ]);
}

/** Stores the catalogue's images in the background. After its retries, a file waits for a sync. */
export class CatalogImagePrefetcher {
  private readonly limitConcurrency = pLimit(CONCURRENT_FILE_COUNT);
  private abortController = new AbortController();
  private remainingFiles = new Set<MediaFile>();

  constructor(private readonly mediaLibrary: MediaLibrary) {}

  /** Replaces any files that are still waiting. */
  prefetchFiles(files: MediaFile[]): void {
    this.remainingFiles = new Set(files);
    this.enqueueRemainingFiles();
  }

  /** Also aborts the files in flight, which frees the connection at once. */
  pause(): void {
    this.limitConcurrency.clearQueue();
    this.abortController.abort();
  }

  resume(): void {
    if (!this.abortController.signal.aborted) return;
    this.abortController = new AbortController();
    this.enqueueRemainingFiles();
  }

  private enqueueRemainingFiles(): void {
    const { signal } = this.abortController;
    if (signal.aborted) return;
    this.limitConcurrency.clearQueue();
    for (const file of this.remainingFiles) {
      void this.limitConcurrency(async () => {
        await downloadFiles([file], {
          mediaLibrary: this.mediaLibrary,
          signal,
          onProgress: () => {},
        });
        if (!signal.aborted) this.remainingFiles.delete(file);
      });
    }
  }
}
