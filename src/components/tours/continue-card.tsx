import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { Icon } from '@/components/ui/icon';
import { useNowPlaying, useTourActions } from '@/hooks/use-playback';
import { useResumeStop, useTourInProgress } from '@/hooks/use-tours';
import { playerStrings } from '@/i18n/player';
import { tourStrings } from '@/i18n/tours';
import { joinDetails } from '@/lib/format/format-quantities';

/** Offers an unfinished tour that is on show, unless the mini player already holds it. */
export function ContinueCard() {
  const content = useTourInProgress();
  const stop = useResumeStop(content);
  const { openTour } = useTourActions();
  const playingTourId = useNowPlaying()?.tour.id;
  if (!content || !stop || content.tour.id === playingTourId) return null;

  return (
    <ThumbnailRow
      isGold
      image={stop}
      eyebrow={tourStrings.continueEyebrow}
      title={content.tour.title}
      details={joinDetails(
        playerStrings.stopPosition(stop.order, content.stops.length),
        stop.title,
      )}
      trailing={<Icon name="play" tone="onGold" />}
      onPress={() => openTour(content)}
    />
  );
}
