import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useMuseumClock } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { homeStrings } from '@/i18n/home';
import { joinDetails } from '@/lib/format/format-quantities';
import { formatDate } from '@/lib/museum-time/museum-clock';
import { getOpeningStatus, type OpeningStatus } from '@/lib/museum-time/opening-status';
import { spacing } from '@/theme/metrics';

const STATE_TONES = {
  open: 'success',
  closingSoon: 'accent',
  closed: 'secondaryText',
  unlisted: 'secondaryText',
} as const;

/** The greeting, today's hours and the museum's notice, on the hero picture. */
export function HomeCaption() {
  const now = useMuseumClock();
  const { museum } = useCatalog();
  const status = getOpeningStatus(museum, now);
  return (
    <>
      <Text role="heading" variant="heading">
        {getGreeting(now.time)}
      </Text>
      <StatusLine
        icon={<Icon name="ellipse" size={9} tone={STATE_TONES[status.state]} />}
        text={joinDetails(status.note, describeStatus(status))}
      />
      {museum.notice && (
        <StatusLine icon={<Icon name="megaphone" size={14} tone="accent" />} text={museum.notice} />
      )}
    </>
  );
}

function StatusLine({ icon, text }: { icon: ReactNode; text: string }) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>{icon}</View>
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function getGreeting(time: string): string {
  if (time < '12:00') return homeStrings.greetings.morning;
  return time < '18:00' ? homeStrings.greetings.afternoon : homeStrings.greetings.evening;
}

function describeStatus(status: OpeningStatus): string {
  const { hours } = homeStrings;
  switch (status.state) {
    case 'open':
      return hours.open(status.period.opensAt, status.period.closesAt);
    case 'closingSoon':
      return hours.closingSoon(status.period.closesAt);
    case 'unlisted':
      return hours.unlisted;
    case 'closed': {
      const { date, dayOffset, period } = status.nextOpening;
      if (dayOffset === 0) return hours.opensToday(period.opensAt, period.closesAt);
      if (dayOffset === 1) return hours.opensTomorrow(period.opensAt);
      return hours.opensOn(formatDate(date, dayOffset < 7 ? 'EEEE' : 'd MMMM'), period.opensAt);
    }
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: { width: spacing.lg, alignItems: 'center' },
  text: { flex: 1 },
});
