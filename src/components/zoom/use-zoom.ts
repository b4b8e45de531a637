import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import {
  clampTransform,
  IDENTITY_TRANSFORM,
  MIN_SCALE,
  type Point,
  scaleTransform,
  type Size,
  type ZoomTransform,
} from '@/lib/artworks/zoom-transform';
import { motion } from '@/theme/metrics';

const DOUBLE_TAP_FACTOR = 3;
const MAX_TAP_DISTANCE = 10;

/** Pinch, drag and double tap for `image`, centred in `viewport`. A single tap replaces a drag. */
export function useZoom(image: Size, viewport: Size) {
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  function toCenteredPoint(x: number, y: number): Point {
    'worklet';
    return { x: x - viewport.width / 2, y: y - viewport.height / 2 };
  }

  function animateTransform(target: ZoomTransform): void {
    'worklet';
    transform.set(withTiming(clampTransform(target, image, viewport), { duration: motion.fadeMs }));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const scaled = scaleTransform(transform.get(), scaleChange, toCenteredPoint(focalX, focalY));
      transform.set(clampTransform(scaled, image, viewport));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, image, viewport));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      const current = transform.get();
      animateTransform(
        current.scale > MIN_SCALE
          ? IDENTITY_TRANSFORM
          : scaleTransform(current, DOUBLE_TAP_FACTOR, toCenteredPoint(x, y)),
      );
    },
  });
  const singleTap = useTapGesture({
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (event) => {
      const { scale, x, y } = transform.get();
      const point = toCenteredPoint(event.x, event.y);
      animateTransform({ scale, x: x - point.x, y: y - point.y });
    },
  });

  return {
    gesture: useCompetingGestures(
      useSimultaneousGestures(pinch, pan),
      useExclusiveGestures(doubleTap, singleTap),
    ),
    imageStyle: useAnimatedStyle(() => {
      const { scale, x, y } = transform.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
    zoomBy(factor: number): void {
      animateTransform(scaleTransform(transform.get(), factor, { x: 0, y: 0 }));
    },
  };
}
