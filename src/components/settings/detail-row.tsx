import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/metrics';

export type DetailRowProps = { icon: IconName; label: string; detail: string };

/** A row of a ListGroup that explains something. `children` stands at its right. */
export function DetailRow({
  icon,
  label,
  detail,
  children,
}: DetailRowProps & { children?: ReactNode }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} tone="accent" />
      <View style={styles.texts}>
        <Text>{label}</Text>
        <Text variant="small" tone="secondaryText">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
