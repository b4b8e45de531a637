import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { commonStrings } from '@/i18n/common';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

const PULSE_DURATION_MS = 900;

/** Pulses its `SkeletonBlock`s together, and reads as one "Loading" element. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const opacity = useSharedValue(0.5);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.9, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={commonStrings.loading}
      style={[{ opacity, gap: spacing.md }, style]}
    >
      {children}
    </Animated.View>
  );
}

type BlockProps = { height: number; width?: DimensionValue; borderRadius?: number };

export function SkeletonBlock({ height, width = '100%', borderRadius = radii.sm }: BlockProps) {
  const backgroundColor = useTheme().colors.selected;
  return <View style={{ height, width, borderRadius, backgroundColor, flexShrink: 1 }} />;
}
