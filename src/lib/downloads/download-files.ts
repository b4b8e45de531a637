import pLimit from 'p-limit';

import { sleep } from '@/lib/async/sleep';
import type { MediaFile } from '@/lib/media/media-file';
import type { MediaLibrary } from '@/lib/media/media-library';

const CONCURRENT_FILE_COUNT = 4;
const RETRY_DELAYS_MS = [1000, 2000, 4000];

type Options = {
  mediaLibrary: MediaLibrary;
  signal: AbortSignal;
  /** Receives the total of all `files`, including those stored earlier. */
  onProgress(byteCount: number): void;
};

/** Settles only when no file is in flight. Check `mediaLibrary` for the outcome. */
export async function downloadFiles(files: MediaFile[], options: Options): Promise<void> {
  const { mediaLibrary, signal, onProgress } = options;
  const byteCounts = files.map((file) => (mediaLibrary.hasFile(file) ? file.byteCount : 0));
  const reportProgress = () => onProgress(byteCounts.reduce((total, count) => total + count, 0));
  let hasFailedFile = false;

  async function downloadWithRetries(file: MediaFile, fileIndex: number): Promise<void> {
    function setByteCount(byteCount: number): void {
      byteCounts[fileIndex] = Math.min(byteCount, file.byteCount);
      reportProgress();
    }

    for (let retryCount = 0; !signal.aborted && !hasFailedFile; retryCount += 1) {
      try {
        await mediaLibrary.downloadFile(file, { signal, onProgress: setByteCount });
        setByteCount(file.byteCount);
        return;
      } catch {
        const delayMs = RETRY_DELAYS_MS[retryCount];
        if (delayMs === undefined) hasFailedFile = true;
        else if (!signal.aborted) await sleep(delayMs, signal);
      }
    }
  }

  reportProgress();
  await pLimit(CONCURRENT_FILE_COUNT).map(files, downloadWithRetries);
}
