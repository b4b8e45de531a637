import { router } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';

import { CoverCard } from '@/components/catalog/cover-card';
import { Screen, ScrollScreen, useScreenContentStyle } from '@/components/navigation/screen';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useExclusiveWorks } from '@/hooks/use-artworks';
import { artworkStrings, unlockStrings } from '@/i18n/artworks';
import { searchStrings } from '@/i18n/search';
import { spacing } from '@/theme/metrics';

import { ArtworkIndexFallback } from './artwork-index-fallback';
import { LockedWorkCard } from './locked-work-card';
import { ScanButton } from './scan-button';

const COVER_HEIGHT = 340;

export function UnlockedWorksScreen() {
  const works = useExclusiveWorks();
  const contentStyle = useScreenContentStyle();
  if (!works?.length) {
    return (
      <ScrollScreen title={unlockStrings.title}>
        {works ? (
          <EmptyState
            icon="sparkles-outline"
            {...unlockStrings.empty}
            action={{ label: searchStrings.browse, onPress: () => router.push('/search') }}
          />
        ) : (
          <ArtworkIndexFallback shape="detail" />
        )}
      </ScrollScreen>
    );
  }

  const unlockedWorks = works.filter(({ isLocked }) => !isLocked);
  return (
    <Screen title={unlockStrings.title}>
      <FlatList
        data={[...unlockedWorks, ...works.filter(({ isLocked }) => isLocked)]}
        keyExtractor={({ artwork }) => artwork.id}
        renderItem={({ item: { artwork, isLocked } }) =>
          isLocked ? (
            <LockedWorkCard artwork={artwork} />
          ) : (
            <CoverCard
              image={artwork}
              style={styles.cover}
              badge={unlockStrings.unlocked}
              title={artwork.title}
              details={artworkStrings.byline(artwork)}
              onPress={() => router.push(`/artwork/${artwork.id}`)}
            />
          )
        }
        ListHeaderComponent={
          <UnlockProgress unlockedCount={unlockedWorks.length} totalCount={works.length} />
        }
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

function UnlockProgress({
  unlockedCount,
  totalCount,
}: {
  unlockedCount: number;
  totalCount: number;
}) {
  const isComplete = unlockedCount === totalCount;
  return (
    <Card isHighlighted={isComplete} style={styles.progress}>
      <Text variant="subtitle">{unlockStrings.progress(unlockedCount, totalCount)}</Text>
      <ProgressBar fraction={unlockedCount / totalCount} />
      <Text variant="small" tone="secondaryText">
        {isComplete ? unlockStrings.complete : unlockStrings.introduction}
      </Text>
      {!isComplete && <ScanButton />}
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
  cover: { minHeight: COVER_HEIGHT },
});
