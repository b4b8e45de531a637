import { ScrollView, StyleSheet, View } from 'react-native';

import { GoldIcon } from '@/components/ui/gold-icon';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { assistantStrings } from '@/i18n/assistant';
import { spacing } from '@/theme/metrics';

import { SuggestedQuestions } from './suggested-questions';

export function Welcome() {
  const { museum } = useCatalog();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <GoldIcon name="chatbubble-ellipses-outline" size={72} />
      <Text role="heading" variant="title" isCentered>
        {assistantStrings.welcome.title}
      </Text>
      <Text tone="secondaryText" isCentered>
        {assistantStrings.welcome.message(museum.name)}
      </Text>
      <View role="group" aria-label={assistantStrings.suggestionsLabel} style={styles.suggestions}>
        <SuggestedQuestions />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
  },
  suggestions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
