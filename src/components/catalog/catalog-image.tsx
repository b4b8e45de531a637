import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useMediaUri } from '@/hooks/use-media-uri';
import { getImageFile, type ImageSize } from '@/lib/media/media-file';
import { motion } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';
import type { ImageFields } from '@/types/catalog';

type Props = {
  image: ImageFields;
  size: ImageSize;
  /** Hides the picture from screen readers, where text beside it already names it. */
  isDecorative?: boolean;
  /** Must give the frame its size. The picture covers it. */
  style: StyleProp<ViewStyle>;
};

/** An icon shows until the picture loads, and stays if there is none or it cannot be fetched. */
export function CatalogImage({ image, size, isDecorative, style }: Props) {
  const styles = useStyles();
  const uri = useMediaUri(getImageFile(image, size));
  const thumbnailUri = useMediaUri(getImageFile(image, 'thumbnail'));
  const altText = isDecorative ? '' : (image.imageDetails?.altText ?? '');

  return (
    <View
      accessible={Boolean(altText)}
      role={altText ? 'img' : undefined}
      aria-label={altText || undefined}
      aria-hidden={!altText}
      style={[styles.frame, style]}
    >
      <Icon name="image-outline" tone="secondaryText" />
      {uri && (
        <Image
          accessibilityLabel=""
          source={uri}
          // The thumbnail is often stored when the full picture is not.
          placeholder={size === 'full' ? thumbnailUri : null}
          placeholderContentFit="cover"
          recyclingKey={image.imageUrl}
          transition={motion.fadeMs}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.selected,
  },
}));
