import { useStore } from 'zustand';

import type { TourDownload } from '@/lib/downloads/download-state';
import { listDistinctFiles, listTourFiles, sumByteCounts } from '@/lib/media/media-file';

import { useServices } from './use-services';

export function useTourDownload(tourId: string): TourDownload | undefined {
  return useStore(useServices().downloadsStore, (state) => state.downloads[tourId]);
}

export function useDownloadedByteCount(tourId: string): number {
  return useStore(useServices().downloadManager.progressStore, (state) => state[tourId] ?? 0);
}

/** The size of the downloaded tours, in which a file that two of them share counts once. */
export function useTotalDownloadByteCount(): number {
  return useStore(useServices().downloadsStore, ({ downloads }) => {
    const files = Object.values(downloads).flatMap(({ installed }) =>
      installed ? listTourFiles(installed) : [],
    );
    return sumByteCounts(listDistinctFiles(files));
  });
}
