import { useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsOnline } from '@/hooks/use-app-status';
import { useChat } from '@/hooks/use-chat';
import { assistantStrings } from '@/i18n/assistant';
import { spacing } from '@/theme/metrics';

import { MessageBubble } from './message-bubble';
import { RetryLine } from './retry-line';
import { TypingIndicator } from './typing-indicator';

export function Conversation() {
  const { messages, isWaiting, failure } = useChat();
  const isOnline = useIsOnline();
  const lastMessage = messages.at(-1);
  const [initialMessageId] = useState(lastMessage?.id);
  const hasNewMessage = lastMessage?.id !== initialMessageId;
  useAnnouncement(hasNewMessage && lastMessage?.role === 'assistant' ? lastMessage.text : null);

  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const lastQuestionYRef = useRef(0);
  const lastQuestion = messages.findLast(({ role }) => role === 'user');
  // Scrolling to the end would skip the start of a reply that is taller than the screen.
  function scrollToLastQuestion() {
    scrollViewRef.current?.scrollTo({
      y: lastQuestionYRef.current - spacing.sm,
      animated: hasNewMessage,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="log"
      aria-label={assistantStrings.conversationLabel}
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={scrollToLastQuestion}
      onContentSizeChange={scrollToLastQuestion}
    >
      {messages.map((message) => (
        <View
          key={message.id}
          onLayout={({ nativeEvent }) => {
            if (message !== lastQuestion) return;
            lastQuestionYRef.current = nativeEvent.layout.y;
            scrollToLastQuestion();
          }}
        >
          <MessageBubble message={message} />
        </View>
      ))}
      {isWaiting && <TypingIndicator />}
      {failure && isOnline && <RetryLine failure={failure} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
