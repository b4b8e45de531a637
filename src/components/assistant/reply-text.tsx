import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { assistantStrings } from '@/i18n/assistant';
import { spacing } from '@/theme/metrics';

const BULLET = '•';

/** Shows each line as a paragraph. One that starts with a bullet hangs, and a lead-in is bolder. */
export function ReplyText({ text }: { text: string }) {
  return text
    .split('\n')
    .filter((line) => line.trim())
    .map((line, index) =>
      line.startsWith(BULLET) ? (
        <View key={index} style={styles.item}>
          <Text tone="accent" aria-hidden>
            {BULLET}
          </Text>
          <Text selectable style={styles.itemText}>
            {line.slice(BULLET.length).trim()}
          </Text>
        </View>
      ) : (
        <Text
          key={index}
          variant={line.endsWith(':') ? 'label' : 'body'}
          selectable
          accessibilityHint={assistantStrings.speakers.assistant}
        >
          {line}
        </Text>
      ),
    );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  itemText: { flexShrink: 1 },
});
