import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { Button } from '@/components/ui/button';
import { usePinLocation } from '@/hooks/use-pin-location';
import { usePlaybackStatus, useTourActions } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';
import { playerStrings } from '@/i18n/player';
import { tourStrings } from '@/i18n/tours';
import { joinDetails } from '@/lib/format/format-quantities';
import type { NowPlaying } from '@/lib/playback/playback-controller';

/** Says where to walk next, and turns gold when it is time to go. */
export function NextStopCard({
  nowPlaying: { tour, stops, stopIndex },
}: {
  nowPlaying: NowPlaying;
}) {
  const { playback } = useServices();
  const { finishTour } = useTourActions();
  const isFinished = usePlaybackStatus() === 'finished';
  const nextStop = stops[stopIndex + 1];
  const location = usePinLocation(nextStop?.pinId);

  if (!nextStop) {
    return (
      <Button
        label={playerStrings.finishTour}
        icon="flag"
        variant={isFinished ? 'primary' : 'outline'}
        onPress={() => finishTour(tour.id)}
      />
    );
  }
  return (
    <ThumbnailRow
      image={nextStop}
      eyebrow={playerStrings.upNext}
      title={nextStop.title}
      details={joinDetails(
        location ?? playerStrings.labelNumber(nextStop.labelNumber),
        nextStop.mediaType === 'video' && tourStrings.video,
      )}
      isGold={isFinished}
      onPress={() => playback.playAdjacentStop(1)}
    />
  );
}
