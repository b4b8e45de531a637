import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { brandColors } from '@/theme/colors';

/** Fills its parent, which needs `overflow: 'hidden'` for rounded corners. */
export function GoldFill() {
  return (
    <LinearGradient
      colors={brandColors.goldGradient}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
