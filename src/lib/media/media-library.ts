import { createStore } from 'zustand/vanilla';

import type { DownloadOptions, FileDirectory } from '@/device/file-storage';

import type { MediaFile } from './media-file';

export const STALL_TIMEOUT_MS = 30_000;
const PARTIAL_FILE_SUFFIX = '.part';

/** The media on the phone. Files are named by their content, so shared ones are stored once. */
export class MediaLibrary {
  /** The size of each stored file, by name. The disk is the source of truth at launch. */
  readonly store = createStore(() => ({ byteCounts: new Map<string, number>() }));

  private downloadCount = 0;

  constructor(
    private readonly directory: FileDirectory,
    private readonly apiUrl: string,
  ) {}

  async loadStoredFiles(): Promise<void> {
    const byteCounts = new Map<string, number>();
    for (const { name, byteCount } of await this.directory.listFiles()) {
      if (name.endsWith(PARTIAL_FILE_SUFFIX)) await this.directory.deleteFile(name);
      else byteCounts.set(name, byteCount);
    }
    this.store.setState({ byteCounts });
  }

  /** A truncated file counts as absent. */
  hasFile(file: MediaFile): boolean {
    return this.store.getState().byteCounts.get(getFileName(file)) === file.byteCount;
  }

  /** Returns the stored copy's URI, or else the server's. */
  resolveUri(file: MediaFile): string {
    return this.hasFile(file) ? this.directory.getUri(getFileName(file)) : this.apiUrl + file.url;
  }

  /** Makes one attempt. The file gets its final name only after its hash is verified. */
  async downloadFile(file: MediaFile, options: DownloadOptions): Promise<void> {
    if (this.hasFile(file)) return;
    const name = getFileName(file);
    this.downloadCount += 1;
    const partialName = `${name}.${this.downloadCount}${PARTIAL_FILE_SUFFIX}`;
    try {
      await this.downloadUntilStalled(this.apiUrl + file.url, partialName, options);
      const [expectedHashPrefix = name] = name.split('.');
      if (!(await this.directory.hashFile(partialName)).startsWith(expectedHashPrefix)) {
        throw new Error(`The content received for ${file.url} does not match its hash.`);
      }
      await this.directory.moveFile(partialName, name);
    } finally {
      await this.directory.deleteFile(partialName);
    }
    this.store.setState(({ byteCounts }) => ({
      byteCounts: new Map(byteCounts).set(name, file.byteCount),
    }));
  }

  async deleteFilesExcept(retainedFiles: MediaFile[]): Promise<void> {
    const retainedNames = new Set(retainedFiles.map(getFileName));
    const entries = [...this.store.getState().byteCounts];
    const unusedNames = entries.map(([name]) => name).filter((name) => !retainedNames.has(name));
    if (unusedNames.length === 0) return;
    this.store.setState({
      byteCounts: new Map(entries.filter(([name]) => retainedNames.has(name))),
    });
    await Promise.all(unusedNames.map((name) => this.directory.deleteFile(name)));
  }

  // Weak Wi-Fi can keep a connection open and deliver nothing.
  private async downloadUntilStalled(
    url: string,
    name: string,
    { signal, onProgress }: DownloadOptions,
  ): Promise<void> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    signal.addEventListener('abort', abort);
    let stallTimeout = setTimeout(abort, STALL_TIMEOUT_MS);
    try {
      await this.directory.downloadFile(url, name, {
        signal: controller.signal,
        onProgress(byteCount) {
          clearTimeout(stallTimeout);
          stallTimeout = setTimeout(abort, STALL_TIMEOUT_MS);
          onProgress(byteCount);
        },
      });
    } finally {
      clearTimeout(stallTimeout);
      signal.removeEventListener('abort', abort);
    }
  }
}

function getFileName({ url }: MediaFile): string {
  return url.slice(url.lastIndexOf('/') + 1);
}
