import { View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { brandColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

import { DetailRow, type DetailRowProps } from './detail-row';

const THUMB_SIZE = 22;

type Props = DetailRowProps & { isOn: boolean; onChange(isOn: boolean): void };

/** The whole row is the switch, so the track is a picture and not a second control. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={`${rowProps.label}. ${rowProps.detail}`}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <DetailRow {...rowProps}>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      </DetailRow>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: THUMB_SIZE * 2 + spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: brandColors.gold },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.secondaryText,
  },
  thumbOn: { backgroundColor: brandColors.onGold },
}));
