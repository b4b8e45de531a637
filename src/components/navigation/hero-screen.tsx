import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CoverImage } from '@/components/catalog/cover-image';
import { PictureCaption } from '@/components/catalog/picture-caption';
import { useCatalogRefreshControl } from '@/components/catalog/use-catalog-refresh-control';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { commonStrings } from '@/i18n/common';
import { brandColors, colorsByScheme } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/use-theme';
import type { ImageFields } from '@/types/catalog';

import { goBack } from './go-back';
import { useScreenContentStyle } from './screen';
import { MAX_TITLE_SCALE } from './screen-header';

// Of the window's height, for the part of the picture above the caption.
const PICTURE_HEIGHT_FRACTION = 0.2;
const GRADIENT_HEIGHT = 72;
const BAR_FADE_RANGE = [20, 100];
const TITLE_FADE_RANGE = [40, 80];

type Props = {
  image: ImageFields;
  /** Text on the lower part of the picture. */
  caption: ReactNode;
  /** Shown in the top bar once the caption has scrolled away. */
  title?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
};

/** A screen that opens on a full-bleed picture. Its top bar turns solid as the picture leaves. */
export function HeroScreen({ image, caption, title, leading, actions, children }: Props) {
  const { top } = useSafeAreaInsets();
  const pictureHeight = useWindowDimensions().height * PICTURE_HEIGHT_FRACTION;
  const captionOffset = image.imageUrl ? pictureHeight : GRADIENT_HEIGHT;
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BAR_FADE_RANGE, [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - captionOffset, TITLE_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <View style={styles.screen}>
      {useIsFocused() && <StatusBar style="light" />}
      <ColorSchemeContext value="dark">
        <View style={[styles.bar, { paddingTop: top + spacing.sm }]}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.barFill, barStyle]} />
          {leading ?? (
            <IconButton
              icon="chevron-back"
              label={commonStrings.back}
              variant="glass"
              onPress={goBack}
            />
          )}
          {title && (
            <Animated.View aria-hidden style={[styles.title, titleStyle]}>
              <Text variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
                {title}
              </Text>
            </Animated.View>
          )}
          <View style={styles.actions}>{actions}</View>
        </View>
      </ColorSchemeContext>
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        refreshControl={useCatalogRefreshControl(top)}
      >
        <View style={[styles.hero, { paddingTop: top + captionOffset }]}>
          <CoverImage image={image} />
          <StatusBarScrim height={top + spacing.xxl} />
          <PictureCaption style={styles.caption}>{caption}</PictureCaption>
        </View>
        <View style={[useScreenContentStyle(), styles.content]}>{children}</View>
      </Animated.ScrollView>
    </View>
  );
}

function StatusBarScrim({ height }: { height: number }) {
  const [clear, dense] = brandColors.pictureScrim;
  return <LinearGradient colors={[dense, clear]} style={[styles.statusBarScrim, { height }]} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  barFill: { backgroundColor: colorsByScheme.dark.background },
  title: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  hero: {
    overflow: 'hidden',
    borderBottomLeftRadius: radii.xxl,
    borderBottomRightRadius: radii.xxl,
    backgroundColor: colorsByScheme.dark.background,
  },
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  caption: { paddingHorizontal: spacing.gutter },
  content: { paddingTop: spacing.md },
});
