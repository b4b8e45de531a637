import { Ionicons } from '@react-native-vector-icons/ionicons';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import type { MapFeature } from '@/lib/map/map-features';
import { radii } from '@/theme/metrics';

import { getFeatureSymbol } from './feature-appearance';

const LARGE_NUMBER_MIN_SIZE = 40;
// A figure fills only the middle of its glyph, so a pair overlaps.
const ICON_OVERLAP_FRACTION = 0.22;

type Props = { feature: MapFeature; size: number; style?: StyleProp<ViewStyle> };

/** A disc in the feature's colour, with its icon or its stop number. */
export function FeatureSymbol({ feature, size, style }: Props) {
  const { icon, secondIcon, colors } = getFeatureSymbol(feature);
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors.fill }, style]}
    >
      {feature.kind === 'stop' ? (
        <Text
          variant={size >= LARGE_NUMBER_MIN_SIZE ? 'subtitle' : 'smallLabel'}
          allowFontScaling={false}
          style={{ color: colors.glyph }}
        >
          {feature.stop.order}
        </Text>
      ) : (
        <Ionicons name={icon} size={size / 2} color={colors.glyph} />
      )}
      {secondIcon && (
        <Ionicons
          name={secondIcon}
          size={size / 2}
          color={colors.glyph}
          style={{ marginLeft: -size * ICON_OVERLAP_FRACTION }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
