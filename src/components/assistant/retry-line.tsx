import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useServices } from '@/hooks/use-services';
import { assistantStrings } from '@/i18n/assistant';
import { commonStrings } from '@/i18n/common';
import type { ChatFailure } from '@/lib/assistant/chat-controller';
import { spacing } from '@/theme/metrics';

export function RetryLine({ failure }: { failure: ChatFailure }) {
  const { chat } = useServices();
  const message = assistantStrings.failures[failure];
  useAnnouncement(message);
  return (
    <View style={styles.line}>
      <Text variant="small" tone="error" style={styles.message}>
        {message}
      </Text>
      <Chip
        icon="refresh"
        label={commonStrings.tryAgain}
        onPress={() => void chat.requestReply()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
  message: { flexShrink: 1, textAlign: 'right' },
});
