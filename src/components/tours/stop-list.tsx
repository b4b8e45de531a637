import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { Icon } from '@/components/ui/icon';
import { useCatalog } from '@/hooks/use-catalog';
import { useTourProgress } from '@/hooks/use-tours';
import { commonStrings } from '@/i18n/common';
import { tourStrings } from '@/i18n/tours';
import { formatDuration, joinDetails } from '@/lib/format/format-quantities';
import type { TourContent } from '@/types/catalog';

type Props = { content: TourContent; onSelect(stopId: string): void };

export function StopList({ content, onSelect }: Props) {
  const { pinsById } = useCatalog();
  const { currentStopId, heardStopIds } = useTourProgress(content.tour.id);

  return content.stops.map((stop) => {
    const pin = pinsById.get(stop.pinId ?? '');
    const isCurrent = stop.id === currentStopId;
    const isHeard = heardStopIds.includes(stop.id);
    const details = joinDetails(
      String(stop.labelNumber),
      stop.mediaType === 'video' && tourStrings.video,
      formatDuration(stop.durationSec),
      pin && commonStrings.floor(pin.level),
    );
    const heardIcon = isHeard ? <Icon name="checkmark-circle" tone="accent" /> : undefined;
    return (
      <ThumbnailRow
        key={stop.id}
        aria-label={joinDetails(
          stop.title,
          details,
          isHeard && tourStrings.heard,
          isCurrent && tourStrings.current,
        )}
        image={stop}
        title={stop.title}
        details={details}
        isGold={isCurrent}
        trailing={isCurrent ? <Icon name="play" tone="onGold" /> : heardIcon}
        onPress={() => onSelect(stop.id)}
      />
    );
  });
}
