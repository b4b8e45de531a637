import { StyleSheet, View } from 'react-native';

import { useCardStyles } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { commonStrings } from '@/i18n/common';
import { mapStrings } from '@/i18n/map';
import { brandColors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/use-theme';

const DOT_SIZE = 6;
// The switcher does not scroll, so at the largest text sizes it would leave no room for the plan.
const MAX_TEXT_SCALE = 1.5;

type Props = {
  levels: number[];
  selectedLevel: number;
  /** The floors that hold a stop of the located tour. */
  markedLevels: Set<number>;
  onSelect(level: number): void;
};

export function FloorSwitcher({ levels, selectedLevel, markedLevels, onSelect }: Props) {
  const cardStyles = useCardStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={mapStrings.floorsLabel} style={styles.row}>
      {levels.map((level) => {
        const isSelected = level === selectedLevel;
        const isMarked = markedLevels.has(level);
        const name = commonStrings.floor(level);
        const dotColor = isSelected ? brandColors.onGold : colors.accent;
        return (
          <Touchable
            key={level}
            role="radio"
            aria-checked={isSelected}
            aria-label={isMarked ? mapStrings.floorWithStops(name) : name}
            onPress={() => onSelect(level)}
            style={styles.target}
          >
            <View
              style={[
                cardStyles.surface,
                styles.face,
                isMarked && cardStyles.highlighted,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="button"
                tone={isSelected ? 'onGold' : 'text'}
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
              >
                {level}
              </Text>
              {isMarked && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: spacing.gutter - spacing.xs },
  // The gaps lie inside the targets, so that six of them fit a 320-point screen.
  target: { flex: 1, paddingHorizontal: spacing.xs },
  face: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: brandColors.gold, borderColor: brandColors.gold },
  dot: {
    position: 'absolute',
    top: spacing.sm - spacing.xxs,
    right: spacing.sm - spacing.xxs,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
  },
});
