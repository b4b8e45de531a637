import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { GoldIcon } from '@/components/ui/gold-icon';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { useChat } from '@/hooks/use-chat';
import { useServices } from '@/hooks/use-services';
import { assistantStrings } from '@/i18n/assistant';
import { MAX_MESSAGE_LENGTH } from '@/lib/assistant/chat-state';
import { countCharacters } from '@/lib/format/count-characters';
import { sizes, spacing } from '@/theme/metrics';

export function Composer() {
  const { chat, chatDraftStore } = useServices();
  const { isWaiting } = useChat();
  const text = useStore(chatDraftStore, (draft) => draft.text);
  const length = countCharacters(text.trim());
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = length > 0 && !isTooLong && !isWaiting;

  function sendDraft() {
    if (!canSend) return;
    void chat.sendQuestion(text);
    chatDraftStore.setState({ text: '' });
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          variant="pill"
          label={assistantStrings.composerLabel}
          placeholder={assistantStrings.composerLabel}
          value={text}
          error={isTooLong ? assistantStrings.tooLong(length, MAX_MESSAGE_LENGTH) : undefined}
          enterKeyHint="send"
          submitBehavior="submit"
          onChangeText={(newText) => chatDraftStore.setState({ text: newText })}
          onSubmitEditing={sendDraft}
        />
      </View>
      <Touchable aria-label={assistantStrings.send} disabled={!canSend} onPress={sendDraft}>
        <GoldIcon name="arrow-up" size={sizes.button} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  field: { flex: 1 },
});
