import { useWindowDimensions, View } from 'react-native';

import { CatalogImage } from '@/components/catalog/catalog-image';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ZoomTarget } from '@/components/zoom/zoom-target';
import { artworkStrings } from '@/i18n/artworks';
import { fitSize } from '@/lib/artworks/zoom-transform';
import { radii, shadows, sizes, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';
import type { Artwork } from '@/types/catalog';

const MAX_HEIGHT_FRACTION = 0.46;

/** The uncropped picture, which opens the zoom viewer. */
export function ArtworkPicture({ artwork }: { artwork: Artwork }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const { imageDetails } = artwork;

  if (!imageDetails) {
    return (
      <View style={styles.placeholder}>
        <Icon name="image-outline" size={34} tone="accent" />
        <Text variant="small" tone="secondaryText" isCentered>
          {artworkStrings.noImage}
        </Text>
      </View>
    );
  }

  const size = fitSize(imageDetails, {
    width: window.width - 2 * spacing.gutter,
    height: window.height * MAX_HEIGHT_FRACTION,
  });
  return (
    <ZoomTarget record={artwork} imageDetails={imageDetails} style={styles.target}>
      <CatalogImage image={artwork} size="full" isDecorative style={[size, styles.image]} />
      <View style={styles.zoomHint}>
        <Icon name="expand-outline" size={14} tone="secondaryText" />
        <Text variant="captionLabel" tone="secondaryText">
          {artworkStrings.openZoom}
        </Text>
      </View>
    </ZoomTarget>
  );
}

const useStyles = createStylesHook((colors) => ({
  placeholder: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.gutter,
    padding: spacing.xxl,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
  target: { minHeight: sizes.touchTarget, alignItems: 'center' },
  image: { boxShadow: shadows.floating },
  zoomHint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
}));
