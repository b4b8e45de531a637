import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CatalogIndex, findTourContent } from '@/lib/catalog/catalog-index';
import { BYTES_PER_MEGABYTE } from '@/lib/format/format-quantities';
import { listTourFiles, type MediaFile, sumByteCounts } from '@/lib/media/media-file';
import type { MediaLibrary } from '@/lib/media/media-library';
import type { TourContent } from '@/types/catalog';

import { downloadFiles } from './download-files';
import type { DownloadsState, TourDownload } from './download-state';

export const FREE_SPACE_MARGIN_BYTES = 50 * BYTES_PER_MEGABYTE;

type Collaborators = {
  store: StoreApi<DownloadsState>;
  mediaLibrary: MediaLibrary;
  getFreeByteCount(): number | null;
  /** Called when files may have lost their last user. */
  onFilesReleased(): void;
};

export type SpaceShortage = { requiredByteCount: number; freeByteCount: number };

/** Downloads tours one at a time, and keeps the downloaded ones current. */
export class DownloadManager {
  /** Progress changes often, so it is neither persisted nor part of the main store. */
  readonly progressStore = createStore<Partial<Record<string, number>>>(() => ({}));

  private running: { tourId: string; abortController: AbortController } | null = null;
  private isDisposed = false;

  constructor(private readonly collaborators: Collaborators) {}

  /** Continues interrupted downloads, and repairs any whose files went missing or short. */
  resumeDownloads(): void {
    for (const [tourId, download] of this.listDownloads()) {
      const isDamaged = download.installed !== null && !this.hasAllFiles(download.installed);
      if (isDamaged || download.state === 'downloading') {
        const installed = isDamaged ? null : download.installed;
        this.setDownload(tourId, { ...download, state: 'queued', installed });
      }
    }
    void this.runNextDownload();
  }

  /** Returns the shortage instead of starting, if the phone lacks the space. */
  requestDownload(content: TourContent): SpaceShortage | null {
    const shortage = this.findSpaceShortage(content);
    if (!shortage) this.enqueueDownload(content);
    return shortage;
  }

  /** Cancelling an update keeps the installed version, until the next sync offers it again. */
  cancelDownload(tourId: string): void {
    const installed = this.collaborators.store.getState().downloads[tourId]?.installed;
    this.abortIfRunning(tourId);
    this.setDownload(tourId, installed ? { state: 'done', target: installed, installed } : null);
    this.collaborators.onFilesReleased();
  }

  removeDownload(tourId: string): void {
    this.abortIfRunning(tourId);
    this.setDownload(tourId, null);
    this.collaborators.onFilesReleased();
  }

  updateDownloads(catalog: CatalogIndex): void {
    for (const [tourId, download] of this.listDownloads()) {
      const content = findTourContent(catalog, tourId);
      if (!content) continue;
      const isChanged = JSON.stringify(content) !== JSON.stringify(download.target);
      const isFailedUpdate = download.state === 'failed' && download.installed !== null;
      if (!isChanged && !isFailedUpdate) continue;

      if (this.requestDownload(content)) {
        this.abortIfRunning(tourId);
        this.setDownload(tourId, { ...download, state: 'failed', target: content });
      }
    }
  }

  listRetainedFiles(): MediaFile[] {
    return this.listDownloads().flatMap(([, { target, installed }]) => [
      ...listTourFiles(target),
      ...(installed ? listTourFiles(installed) : []),
    ]);
  }

  dispose(): void {
    this.isDisposed = true;
    this.running?.abortController.abort();
  }

  private findSpaceShortage(content: TourContent): SpaceShortage | null {
    const freeByteCount = this.collaborators.getFreeByteCount();
    if (freeByteCount === null || this.hasAllFiles(content)) return null;
    const requiredByteCount = sumByteCounts(listTourFiles(content)) + FREE_SPACE_MARGIN_BYTES;
    return freeByteCount < requiredByteCount ? { requiredByteCount, freeByteCount } : null;
  }

  private enqueueDownload(content: TourContent): void {
    const tourId = content.tour.id;
    const installed = this.collaborators.store.getState().downloads[tourId]?.installed ?? null;
    this.abortIfRunning(tourId);
    this.setDownload(tourId, { state: 'queued', target: content, installed });
    void this.runNextDownload();
  }

  private async runNextDownload(): Promise<void> {
    const next = this.listDownloads().find(([, download]) => download.state === 'queued');
    if (this.running || this.isDisposed || !next) return;

    const [tourId, download] = next;
    const abortController = new AbortController();
    this.running = { tourId, abortController };
    this.setDownload(tourId, { ...download, state: 'downloading' });
    await downloadFiles(listTourFiles(download.target), {
      mediaLibrary: this.collaborators.mediaLibrary,
      signal: abortController.signal,
      onProgress: (byteCount) => this.progressStore.setState({ [tourId]: byteCount }),
    });
    this.running = null;
    if (this.isDisposed) return;

    // Whoever aborted the download has already set its new state.
    if (!abortController.signal.aborted) {
      this.setDownload(
        tourId,
        this.hasAllFiles(download.target)
          ? { ...download, state: 'done', installed: download.target }
          : { ...download, state: 'failed' },
      );
    }
    this.progressStore.setState({ [tourId]: 0 });
    this.collaborators.onFilesReleased();
    await this.runNextDownload();
  }

  private abortIfRunning(tourId: string): void {
    if (this.running?.tourId === tourId) this.running.abortController.abort();
  }

  private hasAllFiles(content: TourContent): boolean {
    return listTourFiles(content).every((file) => this.collaborators.mediaLibrary.hasFile(file));
  }

  private listDownloads(): [string, TourDownload][] {
    return Object.entries(this.collaborators.store.getState().downloads);
  }

  private setDownload(tourId: string, download: TourDownload | null): void {
    const downloads = { ...this.collaborators.store.getState().downloads };
    if (download) downloads[tourId] = download;
    else delete downloads[tourId];
    this.collaborators.store.setState({ downloads });
  }
}
