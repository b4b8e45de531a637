import { Image } from 'expo-image';
import { View } from 'react-native';

import { describeWing } from '@/components/listings/listing-text';
import { useCardStyles } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCatalog } from '@/hooks/use-catalog';
import { commonStrings } from '@/i18n/common';
import { mapStrings } from '@/i18n/map';
import type { MapFeature } from '@/lib/map/map-features';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';
import type { MapFloor } from '@/types/catalog';

import { PinMarker } from './pin-marker';
import { showOnMap } from './show-on-map';
import { useFloorImage } from './use-floor-image';

const EXCERPT_HEIGHT = 208;
const PIN_TIP_TOP = 120;
const FLOOR_IMAGE_WIDTH = 640;

type Props = { feature: MapFeature; floor: MapFloor };

/** The part of the plan around a pin, with its floor and wing. It opens the map there. */
export function LocationCard({ feature, floor }: Props) {
  const styles = useStyles();
  const floorName = commonStrings.floor(floor.level);
  const wingName = describeWing(feature.pin.wing, useCatalog().museum);
  return (
    <Touchable
      aria-label={`${floorName}, ${wingName}, ${mapStrings.showOnMap}`}
      onPress={() => showOnMap(feature.pin.id)}
      style={[useCardStyles().surface, styles.card]}
    >
      <PlanExcerpt feature={feature} floor={floor} />
      <View style={styles.caption}>
        <View style={styles.texts}>
          <Text variant="subtitle">{floorName}</Text>
          <Text variant="small" tone="secondaryText">
            {wingName}
          </Text>
        </View>
        <View style={styles.mapHint}>
          <Text variant="smallLabel" tone="accent">
            {mapStrings.showOnMap}
          </Text>
          <Icon name="chevron-forward" size={18} tone="accent" />
        </View>
      </View>
    </Touchable>
  );
}

function PlanExcerpt({ feature, floor }: Props) {
  const styles = useStyles();
  const image = useFloorImage(floor);
  const width = FLOOR_IMAGE_WIDTH;
  const height = (width * image.floor.height) / image.floor.width;
  const { x, y } = feature.pin;
  return (
    <View aria-hidden style={styles.excerpt}>
      <Image
        accessibilityLabel=""
        source={image.uri}
        style={[
          styles.plan,
          { width, height, marginLeft: -x * width, top: PIN_TIP_TOP - y * height },
        ]}
      />
      <View style={styles.marker}>
        <PinMarker feature={feature} isSelected />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderRadius: radii.xl },
  excerpt: { height: EXCERPT_HEIGHT, overflow: 'hidden', backgroundColor: colors.selected },
  plan: { position: 'absolute', left: '50%' },
  marker: { height: PIN_TIP_TOP, alignItems: 'center', justifyContent: 'flex-end' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  texts: { flexShrink: 1 },
  mapHint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
