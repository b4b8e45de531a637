import { StyleSheet, View } from 'react-native';

import { CatalogImage } from '@/components/catalog/catalog-image';
import { FactRow } from '@/components/listings/fact-row';
import { showOnMap } from '@/components/map/show-on-map';
import { useCardStyles } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePinLocation } from '@/hooks/use-pin-location';
import { outletStrings } from '@/i18n/listings';
import { mapStrings } from '@/i18n/map';
import { joinDetails } from '@/lib/format/format-quantities';
import { radii, spacing } from '@/theme/metrics';
import type { Outlet } from '@/types/catalog';

const IMAGE_ASPECT_RATIO = 2;

export function OutletCard({ outlet }: { outlet: Outlet }) {
  const { name, description, hours, bookingNote, pinId } = outlet;
  const cardStyles = useCardStyles();
  const eyebrow = joinDetails(outletStrings.types[outlet.type], usePinLocation(pinId));

  return (
    <Touchable
      aria-label={[eyebrow, name, description, hours, bookingNote, mapStrings.showOnMap]
        .filter(Boolean)
        .join(', ')}
      onPress={() => showOnMap(pinId)}
      style={[cardStyles.surface, styles.card]}
    >
      {outlet.imageUrl && (
        <CatalogImage image={outlet} size="full" isDecorative style={styles.image} />
      )}
      <View style={[cardStyles.content, styles.content]}>
        <View style={styles.summary}>
          <Text variant="eyebrow" tone="accent">
            {eyebrow}
          </Text>
          <Text variant="title">{name}</Text>
          {description !== '' && (
            <Text variant="small" tone="secondaryText">
              {description}
            </Text>
          )}
        </View>
        {hours !== '' && (
          <FactRow icon="time-outline" label={outletStrings.facts.hours} text={hours} />
        )}
        {bookingNote && (
          <FactRow
            icon="information-circle-outline"
            label={outletStrings.facts.booking}
            text={bookingNote}
          />
        )}
        <View style={styles.mapHint}>
          <Icon name="map-outline" size={20} tone="accent" />
          <Text variant="smallLabel" tone="accent" style={styles.mapHintText}>
            {mapStrings.showOnMap}
          </Text>
          <Icon name="chevron-forward" size={18} tone="accent" />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.xl },
  image: { aspectRatio: IMAGE_ASPECT_RATIO },
  content: { gap: spacing.md },
  summary: { gap: spacing.xs },
  mapHint: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mapHintText: { flex: 1 },
});
