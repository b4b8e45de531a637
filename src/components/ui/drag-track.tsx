import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { clamp } from '@/lib/math/clamp';

const DRAG_THRESHOLD = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = {
  label: string;
  /** From 0 at the left edge to 1 at the right. */
  fraction: number;
  valueText: string;
  /** The change for one swipe of a screen reader. */
  step: number;
  onDrag(fraction: number): void;
  onCommit(fraction: number): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The behaviour of a horizontal slider: drag, tap, or adjust with a screen reader. */
export function DragTrack({
  label,
  fraction,
  valueText,
  step,
  onDrag,
  onCommit,
  style,
  children,
}: Props) {
  const [width, setWidth] = useState(0);
  // Without a width, a touch has no position on the track.
  const isMeasured = width > 0;
  const pan = usePanGesture({
    enabled: isMeasured,
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD],
    onUpdate: ({ x }) => onDrag(clampFraction(x / width)),
    onDeactivate: ({ x }) => onCommit(clampFraction(x / width)),
  });
  const tap = useTapGesture({
    enabled: isMeasured,
    runOnJS: true,
    onActivate: ({ x }) => onCommit(clampFraction(x / width)),
  });

  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onCommit(
            clampFraction(fraction + (nativeEvent.actionName === 'increment' ? step : -step)),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

function clampFraction(fraction: number): number {
  return clamp(fraction, 0, 1);
}
