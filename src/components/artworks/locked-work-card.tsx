import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { showOnMap } from '@/components/map/show-on-map';
import { Badge } from '@/components/ui/badge';
import { useCardStyles } from '@/components/ui/card';
import { GoldFill } from '@/components/ui/gold-fill';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useArtworkPlacement } from '@/hooks/use-artwork-placement';
import { useMediaUri } from '@/hooks/use-media-uri';
import { unlockStrings } from '@/i18n/artworks';
import { mapStrings } from '@/i18n/map';
import { joinDetails } from '@/lib/format/format-quantities';
import { getImageFile, getSilhouetteImage } from '@/lib/media/media-file';
import { radii, spacing } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/use-theme';
import type { Artwork } from '@/types/catalog';

const SILHOUETTE_ASPECT_RATIO = 1.5;

/** Shows only the silhouette and the gallery: nothing that names or describes the work. */
export function LockedWorkCard({ artwork }: { artwork: Artwork }) {
  const { exhibition, pinId, location } = useArtworkPlacement(artwork);
  const silhouetteUri = useMediaUri(getImageFile(getSilhouetteImage(artwork), 'thumbnail'));

  return (
    <View style={[useCardStyles().surface, styles.card]}>
      <View accessible role="img" aria-label={unlockStrings.silhouette} style={styles.picture}>
        <GoldFill />
        {silhouetteUri ? (
          <Image
            accessibilityLabel=""
            source={silhouetteUri}
            contentFit="contain"
            style={styles.silhouette}
          />
        ) : (
          <Icon name="help" size={72} tone="onGold" />
        )}
        <ColorSchemeContext value="dark">
          <View style={styles.badge}>
            <Badge label={unlockStrings.locked} />
          </View>
        </ColorSchemeContext>
      </View>
      <View style={styles.caption}>
        <View style={styles.texts}>
          <Text variant="label">{unlockStrings.hint}</Text>
          {exhibition && (
            <Text variant="small" tone="accent">
              {exhibition.title}
            </Text>
          )}
          {location !== undefined && (
            <Text variant="small" tone="secondaryText">
              {location}
            </Text>
          )}
        </View>
        {pinId !== undefined && (
          <IconButton
            icon="location-outline"
            label={joinDetails(mapStrings.showOnMap, exhibition?.title)}
            variant="glass"
            tone="accent"
            onPress={() => showOnMap(pinId)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.xl },
  picture: { aspectRatio: SILHOUETTE_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
  silhouette: { position: 'absolute', inset: spacing.xl },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
});
