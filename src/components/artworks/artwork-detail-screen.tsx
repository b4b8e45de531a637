import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { CommentsSection } from '@/components/comments/comments-section';
import { FavouriteButton } from '@/components/favourites/favourite-button';
import { DetailTitle } from '@/components/listings/detail-title';
import { showOnMap } from '@/components/map/show-on-map';
import { Screen, useScreenContentStyle } from '@/components/navigation/screen';
import { Button } from '@/components/ui/button';
import { Paragraphs } from '@/components/ui/paragraphs';
import { Text } from '@/components/ui/text';
import { useArtworkPlacement } from '@/hooks/use-artwork-placement';
import { artworkStrings } from '@/i18n/artworks';
import { commonStrings } from '@/i18n/common';
import { mapStrings } from '@/i18n/map';
import { joinDetails } from '@/lib/format/format-quantities';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';
import type { Artwork } from '@/types/catalog';

import { ArtworkPicture } from './artwork-picture';
import { ArtworkStop } from './artwork-stop';

export function ArtworkDetailScreen({ artwork }: { artwork: Artwork }) {
  const styles = useStyles();
  const { exhibition, pinId, location } = useArtworkPlacement(artwork);
  const byline = artworkStrings.byline(artwork);
  const details = joinDetails(artwork.medium, location);

  return (
    <View style={styles.wall}>
      <Screen hasKeyboardInsets actions={<FavouriteButton artworkId={artwork.id} />}>
        <ScrollView
          // iOS scrolls a multiline input, such as the comment box, into view only with this.
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
        >
          <View style={styles.picture}>
            <ArtworkPicture artwork={artwork} />
          </View>
          <View style={[useScreenContentStyle(), styles.content]}>
            <View style={styles.caption}>
              {artwork.exclusive && (
                <Text variant="eyebrow" tone="accent">
                  {artworkStrings.exclusive}
                </Text>
              )}
              <DetailTitle title={artwork.title} />
              {byline !== '' && <Text tone="accent">{byline}</Text>}
              {details !== '' && (
                <Text variant="small" tone="secondaryText">
                  {details}
                </Text>
              )}
              {artwork.accessionNumber !== null && (
                <Text variant="small" tone="secondaryText" selectable>
                  {artworkStrings.accessionNumber(artwork.accessionNumber)}
                </Text>
              )}
            </View>
            {artwork.stopId !== null && <ArtworkStop stopId={artwork.stopId} />}
            {artwork.body !== '' && <Paragraphs text={artwork.body} />}
            {pinId !== undefined && (
              <Button
                label={mapStrings.showOnMap}
                icon="map-outline"
                variant="outline"
                onPress={() => showOnMap(pinId)}
              />
            )}
            {exhibition && (
              <ThumbnailRow
                image={exhibition}
                eyebrow={artworkStrings.partOf}
                title={exhibition.title}
                details={commonStrings.floorAndWing(exhibition.floor, exhibition.wing)}
                onPress={() => router.push(`/exhibition/${exhibition.id}`)}
              />
            )}
            <CommentsSection artworkId={artwork.id} />
          </View>
        </ScrollView>
      </Screen>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  wall: { flex: 1, backgroundColor: colors.surface },
  scroll: { backgroundColor: colors.background },
  picture: { alignItems: 'center', backgroundColor: colors.surface },
  content: { gap: spacing.lg, paddingTop: spacing.gutter },
  caption: { gap: spacing.xs },
}));
