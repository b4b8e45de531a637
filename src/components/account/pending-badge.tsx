import Animated, { FadeIn } from 'react-native-reanimated';

import { Badge } from '@/components/ui/badge';
import { queueStrings } from '@/i18n/account';
import { motion } from '@/theme/metrics';

/** Fades in late, so that it does not flash when the connection is good. */
export function PendingBadge() {
  return (
    <Animated.View entering={FadeIn.delay(motion.fadeMs).duration(motion.fadeMs)}>
      <Badge label={queueStrings.pending} />
    </Animated.View>
  );
}
