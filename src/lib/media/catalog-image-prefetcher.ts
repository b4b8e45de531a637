import pLimit from 'p-limit';

import type { ArtworkIndex } from '@/lib/catalog/catalog-index';
import type { CoreCatalog } from '@/types/catalog';

import { getFloorFile, getImageFile, listDistinctFiles, type MediaFile } from './media-file';
import type { MediaLibrary } from './media-library';

// Few at a time, so that a stop which is streaming keeps most of the bandwidth.
const CONCURRENT_FILE_COUNT = 2;

/** Lists the images that must show offline without a tour download, most important first. */
export function listCatalogImageFiles(
  catalog: CoreCatalog,
  artworkIndex: ArtworkIndex | null,
): MediaFile[] {
  const exclusiveArtworks = artworkIndex?.artworks.filter((artwork) => artwork.exclusive) ?? [];
  const silhouettes = exclusiveArtworks.map((artwork) => ({
    imageUrl: artwork.silhouetteUrl,
    imageDetails: artwork.silhouetteDetails,
  }));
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

/** Stores the catalogue's images in the background. A failed file waits for the next sync. */
export class CatalogImagePrefetcher {
  private readonly limitConcurrency = pLimit(CONCURRENT_FILE_COUNT);
  private readonly abortController = new AbortController();

  constructor(private readonly mediaLibrary: MediaLibrary) {}

  /** Replaces any files that are still waiting. */
  prefetchFiles(files: MediaFile[]): void {
    const options = { signal: this.abortController.signal, onProgress: () => {} };
    this.limitConcurrency.clearQueue();
    for (const file of files) {
      this.limitConcurrency(() => this.mediaLibrary.downloadFile(file, options)).catch(() => {});
    }
  }

  dispose(): void {
    this.limitConcurrency.clearQueue();
    this.abortController.abort();
  }
}
