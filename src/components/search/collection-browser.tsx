import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArtworkGrid } from '@/components/artworks/artwork-grid';
import { ArtworkIndexFallback } from '@/components/artworks/artwork-index-fallback';
import { SyncStatus } from '@/components/catalog/sync-status';
import { UnpublishedState } from '@/components/listings/unpublished-state';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useAvailableArtworks } from '@/hooks/use-artworks';
import { useCatalog } from '@/hooks/use-catalog';
import { searchStrings } from '@/i18n/search';
import { listCollection, listFilterExhibitions } from '@/lib/artworks/collection';
import { spacing } from '@/theme/metrics';

const strings = searchStrings.collection;

type Props = {
  initialExhibitionId: string | undefined;
  /** Scrolls with the grid, above it. */
  children: ReactNode;
};

export function CollectionBrowser({ initialExhibitionId, children }: Props) {
  const catalog = useCatalog();
  const today = useMuseumDate();
  const artworks = useAvailableArtworks();
  const [requestedId, setRequestedId] = useState(initialExhibitionId);
  const exhibitions = useMemo(
    () => listFilterExhibitions(catalog.exhibitions, artworks ?? [], today, initialExhibitionId),
    [catalog, artworks, today, initialExhibitionId],
  );
  // An unknown or ended exhibition gives the whole collection.
  const selectedId = exhibitions.some(({ id }) => id === requestedId) ? requestedId : undefined;
  const works = useMemo(() => listCollection(artworks ?? [], selectedId), [artworks, selectedId]);

  const header = (
    <View style={styles.header}>
      {children}
      <SectionHeader title={strings.heading}>
        {works.length > 0 && (
          <Text variant="small" tone="secondaryText">
            {strings.workCount(works.length)}
          </Text>
        )}
      </SectionHeader>
      {exhibitions.length > 0 && (
        <ChipRow label={strings.filterLabel}>
          <Chip
            label={strings.allFilter}
            isSelected={selectedId === undefined}
            onPress={() => setRequestedId(undefined)}
          />
          {exhibitions.map(({ id, title }) => (
            <Chip
              key={id}
              label={title}
              isSelected={id === selectedId}
              onPress={() => setRequestedId(id)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
  const emptyState = artworks ? (
    <UnpublishedState
      icon="images-outline"
      {...(selectedId ? strings.emptyFilter : strings.empty)}
    />
  ) : (
    <ArtworkIndexFallback shape="grid" />
  );

  return (
    <ArtworkGrid artworks={works} header={header} emptyState={emptyState} footer={<SyncStatus />} />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md, paddingBottom: spacing.xs } });
