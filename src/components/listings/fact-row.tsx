import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/metrics';

type Props = {
  icon: IconName;
  /** What the icon stands for, which a screen reader speaks. */
  label: string;
  text: string;
  note?: string;
};

export function FactRow({ icon, label, text, note }: Props) {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, text, note].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <Icon name={icon} size={20} tone="accent" />
      <View style={styles.texts}>
        <Text variant="smallLabel">{text}</Text>
        {note && (
          <Text variant="small" tone="secondaryText">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
});
