import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { radii, spacing } from '@/theme/metrics';

/** Two rows in the shape of an avatar with its text. */
export function RowSkeleton() {
  const row = (
    <View style={styles.row}>
      <SkeletonBlock height={36} width={36} borderRadius={radii.pill} />
      <View style={styles.texts}>
        <SkeletonBlock height={14} width="35%" />
        <SkeletonBlock height={16} width="90%" />
      </View>
    </View>
  );
  return (
    <Skeleton>
      {row}
      {row}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  texts: { flex: 1, gap: spacing.sm },
});
