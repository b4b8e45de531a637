import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { brandColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/use-theme';

const FADE_HEIGHT = 56;

/** Text at the foot of a picture. The scrim grows with it, so it has contrast on any picture. */
export function PictureCaption({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const [clear, dense, densest] = brandColors.pictureScrim;
  return (
    <View>
      <LinearGradient colors={[clear, dense]} style={styles.fade} />
      <LinearGradient colors={[dense, densest]} style={[styles.content, style]}>
        <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { height: FADE_HEIGHT },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
