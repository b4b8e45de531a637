import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/device/subscription';
import { playerStrings } from '@/i18n/player';
import type { DownloadsState } from '@/lib/downloads/download-state';
import { listPlayableTours } from '@/lib/downloads/playable-tours';
import { getImageFile, getRecordingFile } from '@/lib/media/media-file';
import { toWallClock } from '@/lib/museum-time/museum-clock';
import type { Track } from '@/lib/playback/media-transport';
import { type NowPlaying, PlaybackController } from '@/lib/playback/playback-controller';
import { EarpieceController } from '@/lib/raise-to-ear/earpiece-controller';
import { loadTourProgressStore } from '@/store/tour-progress-store';

import type { CoreServices } from './core-services';

export type PlaybackServices = Awaited<ReturnType<typeof loadPlaybackServices>>;

export async function loadPlaybackServices(core: CoreServices) {
  const { device, mediaLibrary, catalogRepository, preferencesStore, appStatusStore } = core;
  const progressStore = await loadTourProgressStore(device);
  const playback = new PlaybackController({ progressStore, preferencesStore, buildTrack });
  const earpiece = new EarpieceController({ device, playback, preferencesStore, appStatusStore });

  function buildTrack({ tour, stop }: NowPlaying): Track {
    const isVideo = stop.mediaType === 'video';
    const imageFile = getImageFile(stop, 'thumbnail');
    return {
      player: isVideo ? device.videoPlayer : device.audioPlayer,
      durationSec: stop.durationSec,
      // On iOS a video would inherit the earpiece, so it waits until the speaker is back.
      prepareOutput: isVideo ? () => earpiece.waitForRoute() : undefined,
      getSource: () => ({
        uri: mediaLibrary.resolveUri(getRecordingFile(stop)),
        metadata: {
          title: stop.title,
          tourTitle: tour.title,
          museumName: catalogRepository.store.getState().catalog?.museum.name ?? '',
          imageUri: imageFile ? mediaLibrary.resolveUri(imageFile) : undefined,
        },
      }),
    };
  }

  return { progressStore, playback, earpiece };
}

export function startPlaybackServices(
  services: CoreServices & PlaybackServices & { downloadsStore: StoreApi<DownloadsState> },
): Unsubscribe[] {
  const { playback, earpiece, catalogRepository, downloadsStore, toastStore } = services;

  function updatePlayingTour(): void {
    const { catalog } = catalogRepository.store.getState();
    const { nowPlaying } = playback.store.getState();
    if (!catalog || !nowPlaying) return;
    const today = toWallClock(Date.now(), catalog.museum).date;
    const tours = listPlayableTours(catalog, today, downloadsStore.getState().downloads);
    playback.updateContent(tours.find(({ tour }) => tour.id === nowPlaying.tour.id));
    if (playback.store.getState().nowPlaying) return;
    toastStore.setState({ toast: { icon: 'alert-circle', title: playerStrings.withdrawn } });
  }

  return [
    catalogRepository.store.subscribe(({ catalog }, previous) => {
      if (catalog !== previous.catalog) updatePlayingTour();
    }),
    downloadsStore.subscribe(updatePlayingTour),
    () => playback.closePlayer(),
    earpiece.start(),
  ];
}
