import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { useCatalogState } from '@/hooks/use-catalog';
import { useServices } from '@/hooks/use-services';
import { commonStrings, syncStrings } from '@/i18n/common';
import { radii, spacing } from '@/theme/metrics';

/** Shows its children once there is a catalogue, which is at once on every launch but the first. */
export function CatalogGate({ children }: { children: ReactNode }) {
  const hasCatalog = useCatalogState((state) => state.catalog !== null);
  return hasCatalog ? children : <FirstSyncScreen />;
}

function FirstSyncScreen() {
  const { catalogRepository } = useServices();
  const { isSyncing, syncFailure } = useCatalogState((state) => state);
  if (!syncFailure) return <HomeSkeleton />;

  return (
    <ScrollView contentContainerStyle={styles.failure}>
      <EmptyState
        icon={syncFailure === 'connection' ? 'cloud-offline-outline' : 'phone-portrait-outline'}
        {...syncStrings.firstLaunch[syncFailure]}
        action={{
          label: commonStrings.tryAgain,
          isBusy: isSyncing,
          onPress: () => void catalogRepository.syncCatalog(),
        }}
      />
    </ScrollView>
  );
}

function HomeSkeleton() {
  const tileRow = (
    <View style={styles.tileRow}>
      <SkeletonBlock height={68} borderRadius={radii.xl} />
      <SkeletonBlock height={68} borderRadius={radii.xl} />
    </View>
  );
  return (
    <Skeleton>
      <SkeletonBlock height={360} borderRadius={0} />
      <View style={styles.skeletonContent}>
        <SkeletonBlock height={52} borderRadius={radii.pill} />
        {tileRow}
        {tileRow}
        <SkeletonBlock height={24} width="50%" />
        <SkeletonBlock height={208} borderRadius={radii.xl} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 1, padding: spacing.gutter },
  skeletonContent: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  tileRow: { flexDirection: 'row', gap: spacing.md },
});
