import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useScreenContentStyle } from '@/components/navigation/screen';
import { spacing } from '@/theme/metrics';
import type { Artwork } from '@/types/catalog';

import { ArtworkCell } from './artwork-cell';

const MIN_COLUMN_COUNT = 2;
const MIN_CELL_WIDTH = 180;

type Props = {
  artworks: Artwork[];
  header?: ReactElement;
  footer?: ReactElement;
  /** Shown while `artworks` is empty. */
  emptyState?: ReactElement;
  /** Returns a second control for the top right corner of a cell's picture. */
  renderCornerControl?(artwork: Artwork): ReactNode;
};

/** A virtualised grid that fills a `Screen`. Each cell opens its artwork. */
export function ArtworkGrid({ artworks, header, footer, emptyState, renderCornerControl }: Props) {
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / MIN_CELL_WIDTH));
  const cellWidth = (contentWidth - (columnCount - 1) * spacing.md) / columnCount;

  return (
    <FlatList
      // FlatList cannot change `numColumns` while mounted.
      key={columnCount}
      data={artworks}
      numColumns={columnCount}
      initialNumToRender={4}
      windowSize={7}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={{ width: cellWidth }}>
          <ArtworkCell artwork={item} width={cellWidth} />
          {renderCornerControl && <View style={styles.corner}>{renderCornerControl(item)}</View>}
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      columnWrapperStyle={styles.row}
      contentContainerStyle={useScreenContentStyle()}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
