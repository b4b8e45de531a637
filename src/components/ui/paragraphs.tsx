import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Text } from './text';

/** Long text. Each paragraph is its own element, so a screen reader can step through it. */
export function Paragraphs({ text }: { text: string }) {
  return (
    <View style={styles.paragraphs}>
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ paragraphs: { gap: spacing.md } });
