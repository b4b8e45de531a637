import { StyleSheet, View } from 'react-native';

import { GoldFill } from './gold-fill';
import { Icon, type IconName } from './icon';

type Props = { name: IconName; size?: number; borderRadius?: number };

export function GoldIcon({ name, size = 44, borderRadius = size / 2 }: Props) {
  return (
    <View style={[styles.frame, { width: size, height: size, borderRadius }]}>
      <GoldFill />
      <Icon name={name} size={size / 2} tone="onGold" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
