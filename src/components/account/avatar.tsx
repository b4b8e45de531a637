import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

const SIZES = { small: 36, large: 56 };

type Props = { displayName: string; size: keyof typeof SIZES };

/** Decorative: the name always stands beside it. */
export function Avatar({ displayName, size }: Props) {
  const styles = useStyles();
  const [initial = ''] = displayName;
  return (
    <View aria-hidden style={[styles.frame, { width: SIZES[size], height: SIZES[size] }]}>
      <Text
        variant={size === 'large' ? 'title' : 'smallLabel'}
        tone="accent"
        allowFontScaling={false}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
}));
