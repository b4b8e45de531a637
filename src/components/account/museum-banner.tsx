import { StyleSheet, useWindowDimensions } from 'react-native';

import { CatalogImage } from '@/components/catalog/catalog-image';
import { useCatalog } from '@/hooks/use-catalog';
import { radii, spacing } from '@/theme/metrics';

// On a shorter screen, the picture would push the email field under the keyboard.
const MIN_WINDOW_HEIGHT = 800;
const BANNER_HEIGHT = 140;

export function MuseumBanner() {
  const { museum } = useCatalog();
  const hasRoom = useWindowDimensions().height >= MIN_WINDOW_HEIGHT;
  if (!hasRoom || museum.imageUrl === null) return null;
  return <CatalogImage image={museum} size="full" isDecorative style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { height: BANNER_HEIGHT, marginBottom: spacing.sm, borderRadius: radii.xl },
});
