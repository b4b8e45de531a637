import type { FileDirectory, FileStorage } from '@/device/file-storage';
import { BYTES_PER_MEGABYTE } from '@/lib/format/format-quantities';

import { simulatorStore } from './simulator';

/** Keeps each directory in the browser's Cache Storage, which survives a reload. */
export const previewFileStorage: FileStorage = {
  openDirectory,
  getFreeByteCount: () => simulatorStore.getState().freeMegabytes * BYTES_PER_MEGABYTE,
};

function openDirectory(directoryName: string): FileDirectory {
  const cacheOpened = caches.open(directoryName);
  const objectUrls = new Map<string, string>();

  async function readBlob(name: string): Promise<Blob> {
    const response = await (await cacheOpened).match(`/${name}`);
    if (!response) throw new Error(`${directoryName}/${name} does not exist.`);
    return response.blob();
  }

  async function writeBlob(name: string, blob: Blob): Promise<void> {
    await (await cacheOpened).put(`/${name}`, new Response(blob));
    objectUrls.set(name, URL.createObjectURL(blob));
  }

  async function deleteFile(name: string): Promise<void> {
    await (await cacheOpened).delete(`/${name}`);
    URL.revokeObjectURL(objectUrls.get(name) ?? '');
    objectUrls.delete(name);
  }

  async function describeFile(request: Request) {
    const name = new URL(request.url).pathname.slice(1);
    const blob = await readBlob(name);
    if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
    return { name, byteCount: blob.size };
  }

  return {
    listFiles: async () => Promise.all((await (await cacheOpened).keys()).map(describeFile)),
    readText: async (name) => (await readBlob(name)).text(),
    writeText: (name, text) => writeBlob(name, new Blob([text])),
    async downloadFile(url, name, { signal, onProgress }) {
      if (simulatorStore.getState().isOffline) throw new Error('The simulator is offline.');
      // An <img> caches the same URL without CORS headers, which this request could not use.
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (!response.ok) throw new Error(`GET ${url} gave status ${response.status}.`);
      const blob = await response.blob();
      onProgress(blob.size);
      await writeBlob(name, blob);
    },
    async hashFile(name) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await (await readBlob(name)).arrayBuffer(),
      );
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
    async moveFile(sourceName, destinationName) {
      await writeBlob(destinationName, await readBlob(sourceName));
      await deleteFile(sourceName);
    },
    deleteFile,
    getUri: (name) => objectUrls.get(name) ?? '',
  };
}
