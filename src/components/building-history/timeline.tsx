import { useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import { buildingStrings } from '@/i18n/player';
import type { NowPlaying } from '@/lib/playback/playback-controller';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

const DOT_SIZE = 12;
const CURRENT_DOT_SIZE = 22;

/** The years of a tour's stops. A tap plays the first stop of that year. */
export function Timeline({ nowPlaying }: { nowPlaying: NowPlaying }) {
  const styles = useStyles();
  const { playback } = useServices();
  const { stops, stop } = nowPlaying;
  const years = [...new Set(stops.flatMap(({ timelineYear }) => timelineYear ?? []))].sort(
    (left, right) => left - right,
  );
  const currentYear = stop.timelineYear ?? -Infinity;
  const scrollProps = useCenteredItem(years.indexOf(currentYear), years.length);
  if (years.length < 2) return null;

  function playYear(year: number): void {
    const firstStop = stops.find(({ timelineYear }) => timelineYear === year);
    if (firstStop) playback.playStop(nowPlaying, firstStop.id);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
      {...scrollProps}
    >
      {years.map((year, index) => (
        <Touchable
          key={year}
          aria-label={buildingStrings.goToYear(year)}
          onPress={() => playYear(year)}
          style={styles.year}
        >
          <View style={styles.track}>
            <View
              style={[
                styles.line,
                year <= currentYear && styles.reached,
                index === 0 && styles.hidden,
              ]}
            />
            <View
              style={[
                styles.dot,
                year <= currentYear && styles.reached,
                year === currentYear && styles.currentDot,
              ]}
            />
            <View
              style={[
                styles.line,
                year < currentYear && styles.reached,
                index === years.length - 1 && styles.hidden,
              ]}
            />
          </View>
          <Text
            variant="captionLabel"
            tone={year === currentYear ? 'accent' : 'secondaryText'}
            isCentered
            style={styles.label}
          >
            {year}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** Scrolls one of a row's equally wide items into the centre, when they do not all fit. */
function useCenteredItem(itemIndex: number, itemCount: number) {
  const ref = useRef<ScrollViewInstance>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const visibleWidth = useWindowDimensions().width - 2 * spacing.gutter;
  useEffect(() => {
    const centerX = ((itemIndex + 0.5) / itemCount) * contentWidth;
    ref.current?.scrollTo({ x: Math.max(0, centerX - visibleWidth / 2), animated: false });
  }, [itemIndex, itemCount, contentWidth, visibleWidth]);
  return { ref, onContentSizeChange: (width: number) => setContentWidth(width) };
}

const useStyles = createStylesHook((colors) => ({
  row: { flexGrow: 1 },
  year: { flexGrow: 1, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, gap: spacing.xs },
  label: { paddingHorizontal: spacing.xs },
  track: { height: CURRENT_DOT_SIZE, flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2, backgroundColor: colors.track },
  hidden: { opacity: 0 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  reached: { backgroundColor: colors.accent },
  currentDot: { outlineWidth: 5, outlineStyle: 'solid', outlineColor: colors.accentBorder },
}));
