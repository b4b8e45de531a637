import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { Icon } from '@/components/ui/icon';
import { useTourActions } from '@/hooks/use-playback';
import { useLastTour, useResumeStop } from '@/hooks/use-tours';
import { playerStrings } from '@/i18n/player';
import { tourStrings } from '@/i18n/tours';
import { joinDetails } from '@/lib/format/format-quantities';

/** Shows nothing unless the last tour played is still in progress and on show. */
export function ContinueCard() {
  const content = useLastTour();
  const stop = useResumeStop(content);
  const { openTour } = useTourActions();
  if (!content || !stop) return null;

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
