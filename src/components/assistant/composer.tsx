import { View } from 'react-native';
import { useStore } from 'zustand';

import { GoldIcon } from '@/components/ui/gold-icon';
import { Icon } from '@/components/ui/icon';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';
import { useChat } from '@/hooks/use-chat';
import { useServices } from '@/hooks/use-services';
import { assistantStrings } from '@/i18n/assistant';
import { MAX_MESSAGE_LENGTH } from '@/lib/assistant/chat-state';
import { countCharacters } from '@/lib/format/count-characters';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

export function Composer() {
  const styles = useStyles();
  const { chat, chatDraftStore } = useServices();
  const { isWaiting } = useChat();
  const text = useStore(chatDraftStore, (draft) => draft.text);
  const characterCount = countCharacters(text.trim());
  const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
  const canSend = characterCount > 0 && !isTooLong && !isWaiting;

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
          error={
            isTooLong ? assistantStrings.tooLong(characterCount, MAX_MESSAGE_LENGTH) : undefined
          }
          enterKeyHint="send"
          submitBehavior="submit"
          onChangeText={(newText) => chatDraftStore.setState({ text: newText })}
          onSubmitEditing={sendDraft}
        />
      </View>
      <Touchable aria-label={assistantStrings.send} disabled={!canSend} onPress={sendDraft}>
        {canSend ? (
          <GoldIcon name="arrow-up" size={sizes.button} />
        ) : (
          <View style={styles.disabledButton}>
            <Icon name="arrow-up" size={sizes.button / 2} />
          </View>
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  field: { flex: 1 },
  disabledButton: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
}));
