import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/use-announcement';
import { assistantStrings } from '@/i18n/assistant';
import { motion, radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

import { useBubbleStyles } from './message-bubble';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.3 } },
  animationDuration: 2 * motion.fadeMs,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

export function TypingIndicator() {
  const bubbleStyles = useBubbleStyles();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  useAnnouncement(assistantStrings.typing);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={assistantStrings.typing}
      style={[bubbleStyles.bubble, bubbleStyles.assistant, styles.row]}
    >
      {DOT_DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[styles.dot, !isMotionReduced && { ...PULSE_ANIMATION, animationDelay }]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', paddingVertical: spacing.gutter },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
