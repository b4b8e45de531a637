import type { Unsubscribe } from '@/device/subscription';
import { getImageFile, getRecordingFile } from '@/lib/media/media-file';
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

export function startPlaybackServices({ playback, earpiece }: PlaybackServices): Unsubscribe[] {
  return [() => playback.closePlayer(), earpiece.start()];
}
