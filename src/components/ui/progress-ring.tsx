import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/use-theme';

const STROKE_WIDTH = 3;

/** Lies over its parent, which must be a square of `size`. */
export function ProgressRing({ fraction, size }: { fraction: number; size: number }) {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.track} />
        <Circle
          {...circle}
          stroke={colors.accent}
          strokeDasharray={[circumference * fraction, circumference]}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', pointerEvents: 'none', transform: [{ rotate: '-90deg' }] },
});
