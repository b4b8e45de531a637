import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { CatalogImage } from '@/components/catalog/catalog-image';
import { useCardStyles } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { artworkStrings } from '@/i18n/artworks';
import { radii, sizes, spacing } from '@/theme/metrics';
import type { Artwork } from '@/types/catalog';

/** A work without a picture is drawn as its wall label, because an import may bring thousands. */
export function ArtworkCell({ artwork, width }: { artwork: Artwork; width: number }) {
  const cardStyles = useCardStyles();
  const byline = artworkStrings.byline(artwork);
  const hasImage = artwork.imageUrl !== null;
  return (
    <Touchable
      aria-label={[artwork.title, byline].filter(Boolean).join(', ')}
      onPress={() => router.push(`/artwork/${artwork.id}`)}
      style={
        hasImage ? styles.pictureCell : [cardStyles.surface, styles.labelCell, { minHeight: width }]
      }
    >
      {hasImage ? (
        <CatalogImage
          image={artwork}
          size="thumbnail"
          isDecorative
          style={[styles.image, { height: width }]}
        />
      ) : (
        <View style={styles.labelHeader}>
          <Icon name="image-outline" size={18} tone="secondaryText" />
        </View>
      )}
      <Text variant="smallLabel" numberOfLines={hasImage ? 2 : 4}>
        {artwork.title}
      </Text>
      <Text variant="caption" tone={hasImage ? 'secondaryText' : 'accent'} numberOfLines={2}>
        {byline}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pictureCell: { gap: spacing.xxs, paddingBottom: spacing.sm },
  labelCell: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  image: { marginBottom: spacing.sm, borderRadius: radii.lg },
  // Keeps the text below the grid's corner control.
  labelHeader: { flexGrow: 1, minHeight: sizes.touchTarget - spacing.sm },
});
