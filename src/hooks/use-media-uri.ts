import { useStore } from 'zustand';

import type { MediaFile } from '@/lib/media/media-file';

import { useServices } from './use-services';

/** Returns the stored copy's URI as soon as there is one, and the server's until then. */
export function useMediaUri(file: MediaFile | null): string | null {
  const { mediaLibrary } = useServices();
  return useStore(mediaLibrary.store, () => file && mediaLibrary.resolveUri(file));
}
