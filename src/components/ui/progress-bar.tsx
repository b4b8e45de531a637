import { View } from 'react-native';

import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

import { GoldFill } from './gold-fill';

/** Decorative: text beside it states the value. */
export function ProgressBar({ fraction, height = 6 }: { fraction: number; height?: number }) {
  const shape = { height, borderRadius: radii.pill, overflow: 'hidden' } as const;
  return (
    <View style={[shape, { backgroundColor: useTheme().colors.track }]}>
      <View style={[shape, { width: `${Math.min(fraction, 1) * 100}%` }]}>
        <GoldFill />
      </View>
    </View>
  );
}
