import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsOnline, useMuseumDate } from '@/hooks/use-app-status';
import { useCatalog, useCatalogState } from '@/hooks/use-catalog';
import { syncStrings } from '@/i18n/common';
import { formatDate, toWallClock } from '@/lib/museum-time/museum-clock';
import { spacing } from '@/theme/metrics';

const FAILURE_STRINGS = { connection: syncStrings.failed, storage: syncStrings.outOfSpace };

/** Says when the content was last confirmed, and why it may be out of date. */
export function SyncStatus() {
  const { museum } = useCatalog();
  const today = useMuseumDate();
  const isOnline = useIsOnline();
  const syncFailure = useCatalogState((state) => state.syncFailure);
  const { date, time } = toWallClock(useCatalogState((state) => state.lastSyncedAt) ?? 0, museum);

  const when = date === today ? syncStrings.today(time) : `${formatDate(date, 'd MMM')}, ${time}`;
  const describeOnline = syncFailure ? FAILURE_STRINGS[syncFailure] : syncStrings.updated;
  return (
    <View style={styles.row}>
      {(!isOnline || syncFailure) && (
        <Icon name="cloud-offline-outline" size={16} tone="secondaryText" />
      )}
      <Text variant="caption" tone="secondaryText" style={styles.text}>
        {isOnline ? describeOnline(when) : syncStrings.offline(when)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
