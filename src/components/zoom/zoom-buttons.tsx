import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { mapStrings } from '@/i18n/map';
import { spacing } from '@/theme/metrics';

type Props = { onZoomIn(): void; onZoomOut(): void; style: StyleProp<ViewStyle> };

/** The tap alternative to a pinch. */
export function ZoomButtons({ onZoomIn, onZoomOut, style }: Props) {
  return (
    <View style={[styles.column, style]}>
      <IconButton icon="add" variant="glass" label={mapStrings.zoomIn} onPress={onZoomIn} />
      <IconButton icon="remove" variant="glass" label={mapStrings.zoomOut} onPress={onZoomOut} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.sm } });
