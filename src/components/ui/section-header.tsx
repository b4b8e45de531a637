import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';

import { Text } from './text';
import { Touchable } from './touchable';

type Props = {
  title: string;
  action?: { label: string; onPress(): void };
  /** Shown at the right, where an action would be. */
  children?: ReactNode;
};

export function SectionHeader({ title, action, children }: Props) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="subtitle" style={styles.title}>
        {title}
      </Text>
      {children}
      {action && (
        <Touchable
          aria-label={`${action.label}: ${title}`}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="smallLabel" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
