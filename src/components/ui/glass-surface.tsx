import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { shadows } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

/** A floating bar. Android's blur needs a target view, so it gets a denser tint instead. */
export function GlassSurface({
  borderRadius,
  style,
  children,
  ...props
}: ViewProps & { borderRadius: number }) {
  const { scheme, colors } = useTheme();
  const hasBlur = Platform.OS !== 'android';
  const backgroundColor = hasBlur ? colors.blurTint : colors.glass;
  return (
    <View style={[styles.surface, { borderRadius, borderColor: colors.border }, style]} {...props}>
      {hasBlur && (
        <BlurView
          tint={scheme}
          intensity={60}
          style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
      )}
      <View style={[StyleSheet.absoluteFill, { backgroundColor }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { borderWidth: 1, overflow: 'hidden', boxShadow: shadows.floating },
});
