import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useCatalogState } from '@/hooks/use-catalog';
import { useSyncAction } from '@/hooks/use-sync-action';
import { artworkStrings } from '@/i18n/artworks';
import { commonStrings } from '@/i18n/common';
import { radii, spacing } from '@/theme/metrics';

/** Shown while the artwork index is null: a skeleton, or a retry if it could not be fetched. */
export function ArtworkIndexFallback({ shape }: { shape: 'grid' | 'detail' }) {
  const syncFailure = useCatalogState((state) => state.syncFailure);
  const retryAction = useSyncAction(commonStrings.tryAgain);
  if (!syncFailure) return shape === 'grid' ? <GridSkeleton /> : <DetailSkeleton />;

  return (
    <EmptyState
      icon="cloud-offline-outline"
      {...artworkStrings.indexUnavailable}
      action={retryAction}
    />
  );
}

function GridSkeleton() {
  const cell = (
    <View style={styles.cell}>
      <SkeletonBlock height={168} borderRadius={radii.lg} />
      <SkeletonBlock height={16} width="80%" />
      <SkeletonBlock height={12} width="50%" />
    </View>
  );
  const row = (
    <View style={styles.row}>
      {cell}
      {cell}
    </View>
  );
  return (
    <Skeleton>
      {row}
      {row}
    </Skeleton>
  );
}

function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={260} />
      <SkeletonBlock height={32} width="75%" />
      <SkeletonBlock height={20} width="50%" />
      <SkeletonBlock height={64} borderRadius={radii.lg} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1, gap: spacing.sm, paddingBottom: spacing.sm },
});
