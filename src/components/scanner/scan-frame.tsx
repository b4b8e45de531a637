import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { commonStrings } from '@/i18n/common';
import { brandColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

const MIN_SIDE = 140;
const MAX_SIDE = 250;
const CORNERS_PATH =
  'M2 22V12A10 10 0 0 1 12 2H22 M78 2H88A10 10 0 0 1 98 12V22 M98 78V88A10 10 0 0 1 88 98H78 M22 98H12A10 10 0 0 1 2 88V78';

/** The square to aim at. It takes the height that the controls leave. */
export function ScanFrame({ isBusy }: { isBusy: boolean }) {
  const [side, setSide] = useState(MIN_SIDE);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setSide(Math.min(layout.width, layout.height, MAX_SIDE))
      }
    >
      <View aria-hidden style={styles.frame}>
        <Svg width={side} height={side} viewBox="0 0 100 100" fill="none">
          <Rect
            x={2}
            y={2}
            width={96}
            height={96}
            rx={10}
            stroke={brandColors.white}
            strokeOpacity={0.3}
            strokeWidth={0.4}
          />
          <Path
            d={CORNERS_PATH}
            stroke={brandColors.gold}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {isBusy && (
        <ActivityIndicator
          size="large"
          color={brandColors.white}
          aria-label={commonStrings.loading}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.gutter,
    // The caption below starts with a transparent fade, which the frame may share.
    marginBottom: -spacing.xxl,
  },
  frame: { position: 'absolute' },
});
