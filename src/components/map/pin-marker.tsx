import { StyleSheet, View } from 'react-native';

import { isFacility, type MapFeature } from '@/lib/map/map-features';
import { brandColors } from '@/theme/colors';
import { sizes } from '@/theme/metrics';
import { pinShadow } from '@/theme/pin-colors';

import { FeatureSymbol } from './feature-symbol';

const DISC_SIZES = { facility: 26, regular: 32, selected: sizes.touchTarget };
const TIP_SIZE = 6;

/** Its frame keeps one size, as a native marker requires. Its tip is at the bottom edge. */
export function PinMarker({ feature, isSelected }: { feature: MapFeature; isSelected: boolean }) {
  const restingSize = isFacility(feature) ? DISC_SIZES.facility : DISC_SIZES.regular;
  // A gold disc with a white outline is lost on a wooden floor.
  const outlineColor =
    isSelected || feature.kind === 'stop' ? brandColors.onGold : brandColors.white;
  return (
    <View collapsable={false} style={styles.frame}>
      <FeatureSymbol
        feature={feature}
        size={isSelected ? DISC_SIZES.selected : restingSize}
        style={[styles.disc, isSelected && styles.selected, { borderColor: outlineColor }]}
      />
      <View style={[styles.tip, { borderTopColor: outlineColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.touchTarget,
    height: sizes.touchTarget + TIP_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  disc: { borderWidth: 2, boxShadow: pinShadow },
  selected: { borderWidth: 3 },
  tip: {
    marginTop: -1,
    borderTopWidth: TIP_SIZE + 1,
    borderLeftWidth: TIP_SIZE,
    borderRightWidth: TIP_SIZE,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
});
