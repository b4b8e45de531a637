import { useState } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { useMuseumDate } from '@/hooks/use-app-status';
import { listingStrings } from '@/i18n/listings';
import type { DateFilter } from '@/lib/listings/date-filter';

import { DateRangeSheet } from './date-range-sheet';
import { describeRange } from './listing-text';

const PRESETS = ['any', 'today', 'weekend'] as const;

type Props = { filter: DateFilter; onChange(filter: DateFilter): void };

export function DateFilterChips({ filter, onChange }: Props) {
  const today = useMuseumDate();
  const [isPicking, setIsPicking] = useState(false);
  const pickedRange = typeof filter === 'string' ? null : filter;

  return (
    <>
      <ChipRow label={listingStrings.filterLabel}>
        {PRESETS.map((preset) => (
          <Chip
            key={preset}
            selectionStyle="outline"
            label={listingStrings.filters[preset]}
            isSelected={filter === preset}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          selectionStyle="outline"
          label={pickedRange ? describeRange(pickedRange, today) : listingStrings.pickDates}
          isSelected={pickedRange !== null}
          onPress={() => setIsPicking(true)}
        />
      </ChipRow>
      {isPicking && (
        <DateRangeSheet
          initialRange={pickedRange ?? { startDate: today, endDate: today }}
          onApply={(range) => {
            setIsPicking(false);
            onChange(range);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
