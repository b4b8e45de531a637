import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { brandColors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type ChipProps = TouchableProps & {
  label: string;
  icon?: IconName;
  /** Makes the chip one choice of a group. Without it, the chip is a button. */
  isSelected?: boolean;
  /** "outline" suits a second row of filters. */
  selectionStyle?: 'filled' | 'outline';
};

export function Chip({
  label,
  icon,
  isSelected,
  selectionStyle = 'filled',
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const selectedTone = selectionStyle === 'filled' ? 'onGold' : 'accent';
  const tone = isSelected ? selectedTone : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles[selectionStyle], style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="smallLabel" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

type ChipRowProps = { label: string; role?: 'radiogroup' | 'group'; children: ReactNode };

/** Scrolls sideways, past the gutters of the screen that it is in. */
export function ChipRow({ label, role = 'radiogroup', children }: ChipRowProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  filled: { backgroundColor: brandColors.gold, borderColor: brandColors.gold },
  outline: { borderColor: colors.accent },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
