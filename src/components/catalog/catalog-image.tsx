import { Image } from 'expo-image';
import { useState } from 'react';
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
  const file = getImageFile(image, size);
  const latestUri = useMediaUri(file);
  // A picture that is showing would fade in again when its stored copy arrives.
  const [shown, setShown] = useState<{ url: string; uri: string } | null>(null);
  const uri = shown && shown.url === file?.url ? shown.uri : latestUri;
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
      {file && uri && (
        <Image
          accessibilityLabel=""
          source={uri}
          // The thumbnail is often stored when the full picture is not.
          placeholder={size === 'full' ? thumbnailUri : null}
          placeholderContentFit="cover"
          recyclingKey={image.imageUrl}
          transition={motion.fadeMs}
          onLoad={() => setShown({ url: file.url, uri })}
          onError={() => setShown(null)}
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
