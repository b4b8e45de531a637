import { View } from 'react-native';

import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void; isBusy?: boolean };
};

/** For empty, error and offline states alike: an icon, a sentence and the next step. */
export function EmptyState({ icon, title, message, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon name={icon} size={34} tone="accent" />
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      {message && (
        <Text tone="secondaryText" isCentered>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconFrame: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.surface,
  },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xxl },
}));
