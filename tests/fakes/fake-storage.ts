import type { FileDirectory, FileStorage } from '@/device/file-storage';
import type { KeyValueStorage } from '@/device/key-value-storage';

import type { FakeApiServer } from './fake-api-server';
import { hashText } from '../fixtures/media';

const ANDROID_MAX_VALUE_LENGTH = 2_000_000;

export class FakeKeyValueStorage implements KeyValueStorage {
  constructor(readonly values = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    const value = this.values.get(key) ?? null;
    if (value && value.length > ANDROID_MAX_VALUE_LENGTH) throw new Error(`"${key}" is too large.`);
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }
}

export class FakeFileStorage implements FileStorage {
  freeByteCount: number | null = 10_000_000_000;
  /** Writes fail, as on a full disk, once this many have succeeded. */
  remainingWriteCount = Infinity;
  activeDownloadCount = 0;

  /** `files` maps "directory/name" to the content. */
  constructor(
    private readonly server: FakeApiServer,
    readonly files = new Map<string, string>(),
  ) {}

  getFreeByteCount(): number | null {
    return this.freeByteCount;
  }

  openDirectory(directoryName: string): FileDirectory {
    const prefix = `${directoryName}/`;
    return {
      listFiles: async () =>
        [...this.files]
          .filter(([path]) => path.startsWith(prefix))
          .map(([path, content]) => ({
            name: path.slice(prefix.length),
            byteCount: content.length,
          })),
      readText: async (name) => this.readFile(prefix + name),
      writeText: async (name, text) => this.writeFile(prefix + name, text),
      downloadFile: async (url, name, { signal, onProgress }) => {
        // Android leaves a partial file when a download fails.
        this.writeFile(prefix + name, 'partial');
        this.activeDownloadCount += 1;
        const content = await this.server.fetchMedia(url, signal).finally(() => {
          this.activeDownloadCount -= 1;
        });
        this.writeFile(prefix + name, content);
        onProgress(content.length);
      },
      hashFile: async (name) => hashText(this.readFile(prefix + name)),
      moveFile: async (sourceName, destinationName) => {
        this.files.set(prefix + destinationName, this.readFile(prefix + sourceName));
        this.files.delete(prefix + sourceName);
      },
      deleteFile: async (name) => void this.files.delete(prefix + name),
      getUri: (name) => `file:///${prefix}${name}`,
    };
  }

  private readFile(path: string): string {
    const content = this.files.get(path);
    if (content === undefined) throw new Error(`${path} does not exist.`);
    return content;
  }

  private writeFile(path: string, content: string): void {
    if (this.remainingWriteCount <= 0) throw new Error('No space left on device.');
    this.remainingWriteCount -= 1;
    this.files.set(path, content);
  }
}
