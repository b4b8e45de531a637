import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { assistantStrings } from '@/i18n/assistant';
import type { ChatMessage } from '@/lib/assistant/chat-state';
import { brandColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

import { LinkCard } from './link-card';
import { ReplyText } from './reply-text';

export function MessageBubble({ message }: { message: ChatMessage }) {
  const styles = useBubbleStyles();
  const { role, text, screenLinks = [] } = message;
  return (
    <View style={[styles.bubble, styles[role], screenLinks.length > 0 && styles.fullWidth]}>
      {role === 'user' ? (
        <Text selectable tone="onGold" accessibilityHint={assistantStrings.speakers.user}>
          {text}
        </Text>
      ) : (
        <ReplyText text={text} />
      )}
      {screenLinks.map((link, index) => (
        <LinkCard key={index} link={link} />
      ))}
    </View>
  );
}

export const useBubbleStyles = createStylesHook((colors) => ({
  bubble: {
    maxWidth: '90%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
  },
  user: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: radii.sm,
    backgroundColor: brandColors.gold,
  },
  assistant: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  fullWidth: { width: '100%' },
}));
