import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/navigation/screen';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsOnline } from '@/hooks/use-app-status';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useChat, useReplyRetryOnResume } from '@/hooks/use-chat';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useServices } from '@/hooks/use-services';
import { assistantStrings } from '@/i18n/assistant';
import { spacing } from '@/theme/metrics';

import { Composer } from './composer';
import { Conversation } from './conversation';
import { SuggestionChips } from './suggested-questions';
import { Welcome } from './welcome';

export function AssistantScreen() {
  const { messages, isWaiting } = useChat();
  const hasMessages = messages.length > 0;
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = useBottomInset();
  useAnnouncement(isOnline ? null : assistantStrings.offline);
  useReplyRetryOnResume();

  return (
    <Screen title={assistantStrings.title} actions={hasMessages && <ClearButton />}>
      {hasMessages ? <Conversation /> : <Welcome />}
      {/* The keyboard covers the home bar and the mini player. */}
      <View
        style={[styles.footer, { paddingBottom: isKeyboardVisible ? spacing.sm : bottomInset }]}
      >
        {!isOnline && <Notice icon="cloud-offline-outline" message={assistantStrings.offline} />}
        {isOnline && hasMessages && !isWaiting && !isKeyboardVisible && <SuggestionChips />}
        <Composer />
      </View>
    </Screen>
  );
}

function ClearButton() {
  const { chat } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const { title, message, confirm } = assistantStrings.clearDialog;
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={assistantStrings.clear}
        variant="glass"
        iconSize={20}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={title}
          message={message}
          confirmLabel={confirm}
          isDestructive
          onConfirm={() => chat.clearHistory()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
