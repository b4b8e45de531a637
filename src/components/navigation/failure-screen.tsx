import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { commonStrings } from '@/i18n/common';
import { colorsByScheme } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

type Props = { title: string; message: string; onRetry(): void };

/** Replaces the whole app, so it depends on no provider. */
export function FailureScreen({ title, message, onRetry }: Props) {
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="light" />
      <EmptyState
        icon="warning-outline"
        title={title}
        message={message}
        action={{ label: commonStrings.tryAgain, onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colorsByScheme.dark.background },
  content: { flexGrow: 1, padding: spacing.gutter },
});
