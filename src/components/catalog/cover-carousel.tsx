import { Children, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/metrics';

const CARD_WIDTH_FRACTION = 0.74;

/** A sideways row of cover cards, in which the next card peeks in. */
export function CoverCarousel({ children }: { children: ReactNode }) {
  const cardWidth = useWindowDimensions().width * CARD_WIDTH_FRACTION;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.md}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.content}
    >
      {Children.map(children, (card) => (
        <View style={{ width: cardWidth }}>{card}</View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
