import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CatalogImage } from '@/components/catalog/catalog-image';
import type { SignInParams } from '@/hooks/use-account';
import { useAvailableArtworks } from '@/hooks/use-artworks';
import { useCatalog } from '@/hooks/use-catalog';
import { radii, spacing } from '@/theme/metrics';

// On a shorter screen, the picture would push the email field under the keyboard.
const MIN_WINDOW_HEIGHT = 800;
const BANNER_HEIGHT = 168;

/** The artwork that led the visitor to Sign In, or else the museum. */
export function SignInBanner() {
  const { artworkId } = useLocalSearchParams<Partial<SignInParams>>();
  const artwork = useAvailableArtworks()?.find(({ id }) => id === artworkId);
  const { museum } = useCatalog();
  const image = artwork?.imageUrl ? artwork : museum;
  const hasRoom = useWindowDimensions().height >= MIN_WINDOW_HEIGHT;
  if (!hasRoom || image.imageUrl === null) return null;
  return <CatalogImage image={image} size="full" isDecorative style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { height: BANNER_HEIGHT, marginBottom: spacing.sm, borderRadius: radii.xl },
});
