import { router } from 'expo-router';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ArtworkCell } from '@/components/artworks/artwork-cell';
import { SectionHeader } from '@/components/ui/section-header';
import { useAvailableArtworks } from '@/hooks/use-artworks';
import { commonStrings } from '@/i18n/common';
import { listingStrings } from '@/i18n/listings';
import { listCollection } from '@/lib/artworks/collection';
import { spacing } from '@/theme/metrics';

const MAX_CELL_COUNT = 10;
const CELL_WIDTH = 148;

/** A sideways row of the exhibition's first works, with a link to all of them. */
export function ExhibitionArtworks({ exhibitionId }: { exhibitionId: string }) {
  const availableArtworks = useAvailableArtworks();
  const artworks = useMemo(
    () => listCollection(availableArtworks ?? [], exhibitionId),
    [availableArtworks, exhibitionId],
  );
  if (artworks.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={listingStrings.artworksHeading}
        action={{
          label: commonStrings.seeAll,
          onPress: () => router.push({ pathname: '/search', params: { exhibitionId } }),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.content}
      >
        {artworks.slice(0, MAX_CELL_COUNT).map((artwork) => (
          <View key={artwork.id} style={styles.cell}>
            <ArtworkCell artwork={artwork} width={CELL_WIDTH} />
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  cell: { width: CELL_WIDTH },
});
