import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { commonStrings } from '@/i18n/common';
import { brandColors, colorsByScheme } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

const MIN_SIDE = 120;
const MAX_SIDE = 250;
const MARGIN = spacing.sm;
const RADIUS = radii.xxl;
const CORNER_ARM_LENGTH = 20;

/** The clear square to aim at, in a dimmed area that takes the height the controls leave. */
export function ScanFrame({ isBusy }: { isBusy: boolean }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const side = Math.max(MIN_SIDE, Math.min(width - 2 * MARGIN, height - 2 * MARGIN, MAX_SIDE));
  const square = { x: (width - side) / 2, y: (height - side) / 2, width: side, height: side };

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height} fill="none">
          <Path
            d={`M0 0H${width}V${height}H0Z ${buildSquarePath(square.x, square.y, side, 'l')}`}
            fill={brandColors.backdrop}
            fillRule="evenodd"
          />
          <Rect {...square} rx={RADIUS} stroke={brandColors.white} strokeOpacity={0.4} />
          <Path
            d={buildSquarePath(square.x, square.y, side, 'm')}
            stroke={brandColors.gold}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {isBusy && (
        <ActivityIndicator
          size="large"
          color={brandColors.gold}
          aria-label={commonStrings.loading}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

/** Draws a rounded square clockwise. The `edgeCommand` "m" skips its edges, leaving the corners. */
function buildSquarePath(x: number, y: number, side: number, edgeCommand: 'l' | 'm'): string {
  const arm = CORNER_ARM_LENGTH;
  const edge = side - 2 * (RADIUS + arm);
  const arc = `a${RADIUS} ${RADIUS} 0 0 1`;
  return [
    `M${x} ${y + RADIUS + arm}`,
    `v${-arm} ${arc} ${RADIUS} ${-RADIUS} h${arm} ${edgeCommand}${edge} 0`,
    `h${arm} ${arc} ${RADIUS} ${RADIUS} v${arm} ${edgeCommand}0 ${edge}`,
    `v${arm} ${arc} ${-RADIUS} ${RADIUS} h${-arm} ${edgeCommand}${-edge} 0`,
    `h${-arm} ${arc} ${-RADIUS} ${-RADIUS} v${-arm}`,
  ].join(' ');
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_SIDE + 2 * MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
  },
  spinner: {
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colorsByScheme.dark.glass,
  },
});
