import { StyleSheet, View } from 'react-native';

import { GoldIcon } from '@/components/ui/gold-icon';
import type { IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/theme/metrics';

type Props = { icon: IconName; title: string; message: string };

export function FormHeading({ icon, title, message }: Props) {
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <GoldIcon name={icon} borderRadius={radii.md} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text tone="secondaryText">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, marginBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
