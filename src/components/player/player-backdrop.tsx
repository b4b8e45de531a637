import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useMediaUri } from '@/hooks/use-media-uri';
import { getImageFile } from '@/lib/media/media-file';
import { useTheme } from '@/theme/use-theme';
import type { ImageFields } from '@/types/catalog';

// The most at which gold text keeps a contrast of 4.5 over any picture.
const OPACITIES = { dark: 0.23, light: 0.1 };

/** Tints the top of the screen with the colours of the stop's picture. */
export function PlayerBackdrop({ image }: { image: ImageFields }) {
  const { scheme, colors } = useTheme();
  const uri = useMediaUri(getImageFile(image, 'thumbnail'));
  return (
    <View aria-hidden style={styles.backdrop}>
      <Image
        accessibilityLabel=""
        source={uri}
        blurRadius={40}
        style={[styles.image, { opacity: OPACITIES[scheme] }]}
      />
      <LinearGradient
        colors={[colors.clearBackground, colors.background]}
        locations={[0.35, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '70%', overflow: 'hidden' },
  image: { flex: 1, transform: [{ scale: 1.4 }] },
});
