import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { brandColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

const THUMB_SIZE = 22;

type Props = {
  icon: IconName;
  label: string;
  detail: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** The whole row is the switch, so the track is a picture and not a second control. */
export function SwitchRow({ icon, label, detail, isOn, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={`${label}. ${detail}`}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Icon name={icon} tone="accent" />
      <View style={styles.texts}>
        <Text>{label}</Text>
        <Text variant="small" tone="secondaryText">
          {detail}
        </Text>
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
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
