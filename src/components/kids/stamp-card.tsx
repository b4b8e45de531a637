import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { GoldIcon } from '@/components/ui/gold-icon';
import { Icon } from '@/components/ui/icon';
import { useTourProgress } from '@/hooks/use-tours';
import { kidsStrings } from '@/i18n/player';
import { hasStamp } from '@/lib/playback/tour-progress';
import { motion, radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';
import type { TourContent } from '@/types/catalog';

const STAMP_ICONS = ['fish', 'sunny', 'boat', 'leaf', 'moon', 'star', 'paw', 'flower'] as const;

type Props = { content: TourContent; stampSize: number };

export function StampCard({ content: { tour, stops }, stampSize }: Props) {
  const styles = useStyles();
  const progress = useTourProgress(tour.id);
  const stampCount = stops.filter((stop) => hasStamp(progress, stop)).length;

  return (
    <View
      accessible
      role="img"
      aria-label={kidsStrings.stampCount(stampCount, stops.length)}
      style={styles.card}
    >
      {stops.map((stop, index) => {
        const icon = STAMP_ICONS[index % STAMP_ICONS.length] ?? 'star';
        const isCurrent = stop.id === progress.currentStopId;
        return hasStamp(progress, stop) ? (
          <Animated.View key={stop.id} entering={ZoomIn.duration(motion.fadeMs)}>
            <GoldIcon name={icon} size={stampSize} />
          </Animated.View>
        ) : (
          <View
            key={stop.id}
            style={[
              styles.emptyStamp,
              isCurrent && styles.currentStamp,
              { width: stampSize, height: stampSize },
            ]}
          >
            <Icon
              name={`${icon}-outline`}
              size={stampSize / 2}
              tone={isCurrent ? 'accent' : 'secondaryText'}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  emptyStamp: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.track,
  },
  currentStamp: { borderColor: colors.accent },
}));
