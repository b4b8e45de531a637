import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { spacing } from '@/theme/metrics';

import { useCardStyles } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ListRowProps = { icon: IconName; label: string; value?: string; onPress(): void };

export function ListRow({ icon, label, value, onPress }: ListRowProps) {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      style={styles.row}
    >
      <Icon name={icon} tone="accent" />
      <Text style={styles.label}>{label}</Text>
      {value !== undefined && (
        <Text variant="small" tone="secondaryText">
          {value}
        </Text>
      )}
      <Icon name="chevron-forward" size={18} tone="secondaryText" />
    </Touchable>
  );
}

/** A card with a divider between its rows. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <View style={useCardStyles().surface}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider horizontalInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1, minWidth: 0 },
});
