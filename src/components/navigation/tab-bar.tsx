import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { GlassSurface } from '@/components/ui/glass-surface';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useBottomInset, useFloatingBarOffset } from '@/hooks/use-bottom-inset';
import { commonStrings } from '@/i18n/common';
import { brandColors } from '@/theme/colors';
import { motion, radii, sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

const PILL_INSET = 6;
// From the screen's edge to the first tab: the bar's margin, its border and the inset.
const TABS_MARGIN = spacing.md + 1 + PILL_INSET;
const MAX_LABEL_SCALE = 1.2;

export const TABS = [
  { name: 'index', label: commonStrings.tabs.home, icon: 'home' },
  { name: 'tours', label: commonStrings.tabs.tours, icon: 'headset' },
  { name: 'scan', label: commonStrings.tabs.scan, icon: 'scan' },
  { name: 'map', label: commonStrings.tabs.map, icon: 'map' },
  { name: 'you', label: commonStrings.tabs.you, icon: 'person' },
] as const satisfies { name: string; label: string; icon: IconName }[];

export function TabBar(props: BottomTabBarProps) {
  const { colors } = useTheme();
  const height = useBottomInset() + spacing.md;
  const isOverCamera = props.state.routes[props.state.index]?.name === 'scan';
  return (
    <>
      {/* Fades out content, which would otherwise show in strips around the floating bars. */}
      {!isOverCamera && (
        <LinearGradient
          colors={[colors.clearBackground, colors.background]}
          locations={[0, 0.6]}
          style={[styles.scrim, { height }]}
        />
      )}
      <TabCapsule {...props} />
    </>
  );
}

function TabCapsule({ state, navigateToTab }: BottomTabBarProps) {
  const tabWidth = (useWindowDimensions().width - 2 * TABS_MARGIN) / TABS.length;
  const activeIndex = TABS.findIndex(({ name }) => name === state.routes[state.index]?.name);
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(activeIndex * tabWidth, motion.tabSpring) }],
  }));

  return (
    <GlassSurface
      borderRadius={radii.pill}
      style={[styles.bar, { bottom: useFloatingBarOffset() }]}
    >
      <Animated.View style={[styles.pill, { width: tabWidth }, pillStyle]} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }, index) => {
          const isActive = index === activeIndex;
          const tone = isActive ? 'onGold' : 'text';
          const route = state.routes.find((candidate) => candidate.name === name);
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => route && navigateToTab(route.key)}
              style={styles.tab}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} tone={tone} />
              <Text variant="captionLabel" tone={tone} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
  },
  pill: {
    position: 'absolute',
    top: PILL_INSET,
    bottom: PILL_INSET,
    left: PILL_INSET,
    borderRadius: radii.pill,
    backgroundColor: brandColors.gold,
  },
  tabs: { flex: 1, flexDirection: 'row', marginHorizontal: PILL_INSET },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
