import { useEffect, useState } from 'react';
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
const MAX_DRIFT = 60;
const MAX_ROTATION_DEG = 720;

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
  const [{ delayMs, drift, rotationDeg }] = useState(createRandomPath);
  const progress = useSharedValue(0);
  useEffect(() => {
    const fall = withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.in(Easing.quad) });
    progress.set(withDelay(delayMs, fall));
  }, [delayMs, progress]);
  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: progress.get() * drift },
      { translateY: progress.get() * (height + 4 * PIECE_HEIGHT) },
      { rotate: `${(1 + progress.get()) * rotationDeg}deg` },
    ],
  }));

  const left = (index / PIECE_COUNT) * width;
  const backgroundColor = brandColors.confetti[index % brandColors.confetti.length];
  return <Animated.View style={[styles.piece, { left, backgroundColor }, fallStyle]} />;
}

function createRandomPath() {
  return {
    delayMs: Math.random() * MAX_DELAY_MS,
    drift: (2 * Math.random() - 1) * MAX_DRIFT,
    rotationDeg: (2 * Math.random() - 1) * MAX_ROTATION_DEG,
  };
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
