import { ActivityIndicator } from 'react-native';

import { radii, sizes, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

import { GoldFill } from './gold-fill';
import { Icon, type IconName } from './icon';
import { Text, useToneColor } from './text';
import { Touchable, type TouchableProps } from './touchable';

const TONES = {
  primary: 'onGold',
  outline: 'accent',
  surface: 'text',
  plain: 'accent',
  danger: 'error',
} as const;

type Props = TouchableProps & {
  label: string;
  icon?: IconName;
  variant?: keyof typeof TONES;
  isBusy?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy,
  disabled,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const tone = TONES[variant];
  const spinnerColor = useToneColor(tone);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {variant === 'primary' && <GoldFill />}
      {isBusy && <ActivityIndicator color={spinnerColor} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="button" tone={tone} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
  primary: {},
  outline: { borderWidth: 1, borderColor: colors.accentBorder },
  surface: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  plain: { minHeight: sizes.touchTarget },
  danger: { borderWidth: 1, borderColor: colors.error },
}));
