import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = { icon: IconName; message: string; tone?: 'accent' | 'error'; children?: ReactNode };

/** A message within a screen. `children` is its action. */
export function Notice({ icon, message, tone = 'accent', children }: Props) {
  return (
    <Card isHighlighted={tone === 'accent'} style={styles.card}>
      <View style={styles.row}>
        <Icon name={icon} tone={tone} />
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
