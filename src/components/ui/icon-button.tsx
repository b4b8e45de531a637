import { radii, sizes } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

import { Icon, type IconName } from './icon';
import type { Tone } from './text';
import { Touchable, type TouchableProps } from './touchable';

type Props = TouchableProps & {
  icon: IconName;
  label: string;
  /** "glass" adds a disc, which also keeps the icon legible on a picture. */
  variant?: 'plain' | 'glass';
  tone?: Tone;
  iconSize?: number;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  iconSize,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant === 'glass' && styles.glass, style]}
      {...props}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  glass: { backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.border },
}));
