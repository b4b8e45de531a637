import { View } from 'react-native';

import { SyncStatus } from '@/components/catalog/sync-status';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-app-status';
import { mapStrings } from '@/i18n/map';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

/** Says over the plan why it may be out of date or blank. Otherwise it renders nothing. */
export function PlanStatus({ isStored }: { isStored: boolean }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline && isStored) return null;

  return (
    <View style={styles.status}>
      {isOnline ? (
        <Text variant="caption" tone="secondaryText" style={styles.text}>
          {mapStrings.planPending}
        </Text>
      ) : (
        <SyncStatus />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  status: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.glass,
  },
  text: { paddingVertical: spacing.sm },
}));
