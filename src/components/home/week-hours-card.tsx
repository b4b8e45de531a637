import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { FactRow } from '@/components/listings/fact-row';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { homeStrings } from '@/i18n/home';
import { listingStrings } from '@/i18n/listings';
import { joinDetails } from '@/lib/format/format-quantities';
import { addDaysToDate, formatDate } from '@/lib/museum-time/museum-clock';
import { getHoursNote, getOpeningPeriod } from '@/lib/museum-time/opening-status';
import { spacing } from '@/theme/metrics';

const DAY_COUNT = 7;

/** The hours of the next seven days, holidays included, and the museum's address. */
export function WeekHoursCard() {
  const { museum } = useCatalog();
  const today = useMuseumDate();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDaysToDate(today, index));
  return (
    <Card>
      {dates.map((date) => (
        <DayRow key={date} date={date} isToday={date === today} />
      ))}
      {museum.address && (
        <>
          <Divider style={styles.divider} />
          <FactRow icon="location-outline" label={homeStrings.address} text={museum.address} />
        </>
      )}
    </Card>
  );
}

function DayRow({ date, isToday }: { date: string; isToday: boolean }) {
  const { museum } = useCatalog();
  const period = getOpeningPeriod(museum, date);
  const dayName = isToday ? listingStrings.today : formatDate(date, 'EEEE');
  const textProps = isToday
    ? ({ variant: 'smallLabel', tone: 'accent' } as const)
    : ({ variant: 'small' } as const);
  return (
    <View accessible style={styles.row}>
      <Text {...textProps} style={styles.day}>
        {joinDetails(dayName, getHoursNote(museum, date))}
      </Text>
      <Text {...textProps}>
        {period ? listingStrings.span(period.opensAt, period.closesAt) : homeStrings.closed}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  day: { flexShrink: 1 },
  divider: { marginVertical: spacing.xs },
});
