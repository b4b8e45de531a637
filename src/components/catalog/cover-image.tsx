import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { brandColors } from '@/theme/colors';
import { ColorSchemeContext } from '@/theme/use-theme';
import type { ImageFields } from '@/types/catalog';

import { CatalogImage } from './catalog-image';

/** Fills its parent with the record's picture, or with the brand's gradient if it has none. */
export function CoverImage({ image }: { image: ImageFields }) {
  if (!image.imageUrl) {
    return (
      <LinearGradient
        colors={brandColors.heroGradient}
        start={{ x: 1, y: 0 }}
        end={{ x: 0, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <ColorSchemeContext value="dark">
      <CatalogImage image={image} size="full" isDecorative style={StyleSheet.absoluteFill} />
    </ColorSchemeContext>
  );
}
