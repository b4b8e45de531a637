import { Directory, File, Paths } from 'expo-file-system';

import { audioRouteModule } from '../../../modules/audio-route';
import type { FileStorage } from '../file-storage';

export const nativeFileStorage: FileStorage = {
  openDirectory(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    directory.create({ idempotent: true });
    // Apple rejects apps that back up content which can be downloaded again.
    audioRouteModule?.excludeFromBackup?.(directory.uri);
    const getFile = (name: string) => new File(directory, name);

    return {
      listFiles: async () =>
        directory.list().map((entry) => ({ name: entry.name, byteCount: entry.size ?? 0 })),
      readText: (name) => getFile(name).text(),
      writeText: (name, text) => getFile(name).write(text),
      async downloadFile(url, name, { signal, onProgress }) {
        await File.downloadFileAsync(url, getFile(name), {
          idempotent: true,
          signal,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        });
      },
      hashFile: (name) => getFile(name).digest('SHA-256'),
      moveFile: (sourceName, destinationName) =>
        getFile(sourceName).move(getFile(destinationName), { overwrite: true }),
      async deleteFile(name) {
        const file = getFile(name);
        if (file.exists) file.delete();
      },
      getUri: (name) => getFile(name).uri,
    };
  },
  getFreeByteCount: () => Paths.availableDiskSpace ?? null,
};
