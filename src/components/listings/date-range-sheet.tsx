import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { useServices } from '@/hooks/use-services';
import { listingStrings } from '@/i18n/listings';
import { type ClosedDateRange, getLaterDate } from '@/lib/listings/date-filter';
import { formatDate, getMiddayInstant, toWallClock } from '@/lib/museum-time/museum-clock';
import { sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

type Props = {
  initialRange: ClosedDateRange | null;
  onApply(range: ClosedDateRange): void;
  onClose(): void;
};

export function DateRangeSheet({ initialRange, onApply, onClose }: Props) {
  const today = useMuseumDate();
  const [pickedStartDate, setPickedStartDate] = useState(initialRange?.startDate ?? today);
  const [pickedEndDate, setPickedEndDate] = useState(initialRange?.endDate ?? today);
  const startDate = getLaterDate(pickedStartDate, today);
  const endDate = getLaterDate(pickedEndDate, startDate);

  return (
    <Sheet title={listingStrings.pickDates} onClose={onClose}>
      <DateRow
        label={listingStrings.rangeFields.startDate}
        date={startDate}
        minimumDate={today}
        onChange={setPickedStartDate}
      />
      <DateRow
        label={listingStrings.rangeFields.endDate}
        date={endDate}
        minimumDate={startDate}
        onChange={setPickedEndDate}
      />
      <Button
        label={listingStrings.applyRange}
        onPress={() => onApply({ startDate, endDate })}
        style={styles.applyButton}
      />
    </Sheet>
  );
}

type RowProps = { label: string; date: string; minimumDate: string; onChange(date: string): void };

function DateRow({ label, date, minimumDate, onChange }: RowProps) {
  const { datePicker } = useServices().device;
  const { museum } = useCatalog();
  const { scheme, colors } = useTheme();
  const dateText = formatDate(date, 'EEE d MMM yyyy');
  return (
    <View style={styles.row}>
      <Text variant="label">{label}</Text>
      <datePicker.Field
        label={label}
        value={getMiddayInstant(date, museum)}
        minimumDate={getMiddayInstant(minimumDate, museum)}
        timeZone={museum.timeZone}
        colorScheme={scheme}
        accentColor={colors.accent}
        onChange={(instant) => onChange(toWallClock(instant.getTime(), museum).date)}
        renderButton={(openDialog) => (
          <Chip
            icon="calendar-outline"
            label={dateText}
            aria-label={`${label}, ${dateText}`}
            onPress={openDialog}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  applyButton: { marginTop: spacing.sm },
});
