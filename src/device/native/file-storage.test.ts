import { Directory, File, Paths } from 'expo-file-system';

import { nativeFileStorage } from './file-storage';
import { audioRouteModule } from '../../../modules/audio-route';

jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents', availableDiskSpace: null },
  Directory: jest.fn((parent, name) => ({ uri: `${parent}/${name}`, create: jest.fn() })),
  File: Object.assign(
    jest.fn((directory, name) => ({ uri: `${directory.uri}/${name}` })),
    { downloadFileAsync: jest.fn() },
  ),
}));
jest.mock('../../../modules/audio-route', () => ({
  audioRouteModule: { excludeFromBackup: jest.fn() },
}));

test('keeps files in the documents directory, which the system never purges', () => {
  nativeFileStorage.openDirectory('media');

  expect(Directory).toHaveBeenCalledWith(Paths.document, 'media');
});

test('excludes the directory from backups', () => {
  nativeFileStorage.openDirectory('media');

  expect(audioRouteModule?.excludeFromBackup).toHaveBeenCalledWith('file:///documents/media');
});

test('a download can be aborted, and may overwrite a leftover', async () => {
  const { signal } = new AbortController();

  await nativeFileStorage
    .openDirectory('media')
    .downloadFile('https://a/b', 'b.part', { signal, onProgress: jest.fn() });

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    'https://a/b',
    { uri: 'file:///documents/media/b.part' },
    expect.objectContaining({ signal, idempotent: true }),
  );
});
