import { Chip, ChipRow } from '@/components/ui/chip';
import { useMuseumDate } from '@/hooks/use-app-status';
import { listingStrings } from '@/i18n/listings';
import type { DateFilter } from '@/lib/listings/date-filter';

import { describeRange } from './listing-text';

const PRESETS = ['any', 'today', 'weekend'] as const;

type Props = { filter: DateFilter; onChange(filter: DateFilter): void; onEditRange(): void };

/** A picked range comes first, so that it shows without scrolling the row. */
export function DateFilterChips({ filter, onChange, onEditRange }: Props) {
  const today = useMuseumDate();
  return (
    <ChipRow label={listingStrings.filterLabel}>
      {typeof filter === 'object' && (
        <Chip
          isSelected
          icon="calendar-outline"
          selectionStyle="outline"
          label={describeRange(filter, today)}
          onPress={onEditRange}
        />
      )}
      {PRESETS.map((preset) => (
        <Chip
          key={preset}
          selectionStyle="outline"
          label={listingStrings.filters[preset]}
          isSelected={filter === preset}
          onPress={() => onChange(preset)}
        />
      ))}
    </ChipRow>
  );
}
