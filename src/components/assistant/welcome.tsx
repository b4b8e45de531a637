import { ScrollView, StyleSheet, View } from 'react-native';

import { GoldIcon } from '@/components/ui/gold-icon';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { assistantStrings } from '@/i18n/assistant';
import { spacing } from '@/theme/metrics';

import { SuggestionList } from './suggested-questions';

export function Welcome() {
  const { museum } = useCatalog();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <GoldIcon name="chatbubble-ellipses-outline" size={64} />
      <Text role="heading" variant="title" isCentered>
        {assistantStrings.welcome.title}
      </Text>
      <Text tone="secondaryText" isCentered>
        {assistantStrings.welcome.message(museum.name)}
      </Text>
      <View role="group" aria-label={assistantStrings.suggestionsLabel} style={styles.suggestions}>
        <SuggestionList />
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
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  suggestions: { alignSelf: 'stretch', marginTop: spacing.sm },
});
