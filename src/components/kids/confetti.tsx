import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { brandColors } from '@/theme/colors';

const PIECE_COUNT = 36;
const FALL_DURATION_MS = 2800;
const MAX_DELAY_MS = 1600;
const PIECE_HEIGHT = 16;
// Multiples of these two, modulo 1, scatter evenly without randomness.
const COLUMN_STEP = 0.618;
const DELAY_STEP = 0.414;

/** Falls once over the whole screen. */
export function Confetti() {
  if (useReducedMotion()) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} />
      ))}
    </View>
  );
}

function ConfettiPiece({ index }: { index: number }) {
  const { width, height } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(() => {
    const fall = withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.in(Easing.quad) });
    progress.set(withDelay(((index * DELAY_STEP) % 1) * MAX_DELAY_MS, fall));
  }, [index, progress]);
  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: progress.get() * (height + 4 * PIECE_HEIGHT) },
      { rotate: `${index * 40 + progress.get() * 540}deg` },
    ],
  }));

  const left = ((index * COLUMN_STEP) % 1) * width;
  const backgroundColor = brandColors.confetti[index % brandColors.confetti.length];
  return <Animated.View style={[styles.piece, { left, backgroundColor }, fallStyle]} />;
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  piece: {
    position: 'absolute',
    top: -2 * PIECE_HEIGHT,
    width: 9,
    height: PIECE_HEIGHT,
    borderRadius: 2,
  },
});
