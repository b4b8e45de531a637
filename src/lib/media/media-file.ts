import type { Artwork, ImageFields, MapFloor, Stop, TourContent } from '@/types/catalog';

/** A content-addressed file on the server. `url` is relative to the API. */
export type MediaFile = { url: string; byteCount: number };

export type ImageSize = 'full' | 'thumbnail';

export function getImageFile(
  { imageUrl, imageDetails }: ImageFields,
  size: ImageSize,
): MediaFile | null {
  if (!imageUrl || !imageDetails) return null;
  return size === 'full'
    ? { url: imageUrl, byteCount: imageDetails.byteCount }
    : { url: imageDetails.thumbnailUrl, byteCount: imageDetails.thumbnailByteCount };
}

export function getFloorFile(floor: MapFloor): MediaFile {
  return { url: floor.imageUrl, byteCount: floor.imageByteCount };
}

export function getRecordingFile(stop: Stop): MediaFile {
  return { url: stop.mediaUrl, byteCount: stop.mediaByteCount };
}

export function getHistoricImage(stop: Stop): ImageFields {
  return { imageUrl: stop.historicImageUrl, imageDetails: stop.historicImageDetails };
}

export function getSilhouetteImage(artwork: Artwork): ImageFields {
  return { imageUrl: artwork.silhouetteUrl, imageDetails: artwork.silhouetteDetails };
}

/** Lists every file that a tour needs offline, each once, in listening order. */
export function listTourFiles({ tour, stops }: TourContent): MediaFile[] {
  return listDistinctFiles([
    ...stops.flatMap((stop) => [
      getRecordingFile(stop),
      getImageFile(stop, 'thumbnail'),
      getImageFile(stop, 'full'),
      getImageFile(getHistoricImage(stop), 'full'),
    ]),
    getImageFile(tour, 'thumbnail'),
    getImageFile(tour, 'full'),
  ]);
}

export function listDistinctFiles(files: (MediaFile | null)[]): MediaFile[] {
  const presentFiles = files.filter((file) => file !== null);
  return [...new Map(presentFiles.map((file) => [file.url, file])).values()];
}

export function sumByteCounts(files: MediaFile[]): number {
  return files.reduce((total, file) => total + file.byteCount, 0);
}
