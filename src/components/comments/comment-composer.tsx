import { zodResolver } from '@hookform/resolvers/zod';
import { type Ref, useEffect, useImperativeHandle } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormField } from '@/components/account/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useQueueChange } from '@/hooks/use-offline-queue';
import { useServices } from '@/hooks/use-services';
import { commentStrings } from '@/i18n/comments';
import { commentFormSchema, MAX_COMMENT_LENGTH } from '@/lib/account/form-schemas';
import { countCharacters } from '@/lib/format/count-characters';
import { spacing } from '@/theme/metrics';

const COUNTER_THRESHOLD = 400;
// About seven lines, after which the text scrolls, so that Post stays above the keyboard.
const MAX_INPUT_HEIGHT = 132;
const LONG_DRAFT_CHARACTER_COUNT = 80;

export type ComposerHandle = {
  focus(): void;
  /** Adds `text` after whatever is already typed. */
  appendText(text: string): void;
};

type Props = { artworkId: string; ref: Ref<ComposerHandle> };

export function CommentComposer({ artworkId, ref }: Props) {
  const { commentDrafts } = useServices();
  const changeQueue = useQueueChange();
  const { control, handleSubmit, reset, setFocus, setValue, formState } = useForm({
    resolver: zodResolver(commentFormSchema),
    defaultValues: { body: commentDrafts.get(artworkId) ?? '' },
  });
  const draft = useWatch({ control, name: 'body' });
  const characterCount = countCharacters(draft.trim());

  useEffect(() => {
    commentDrafts.set(artworkId, draft);
  }, [commentDrafts, artworkId, draft]);
  useImperativeHandle(ref, () => ({
    focus: () => setFocus('body'),
    appendText: (text) => setValue('body', draft.trim() ? `${draft}\n${text}` : text),
  }));

  const submit = handleSubmit(async ({ body }) => {
    const isStored = await changeQueue((queue) => queue.postComment(artworkId, body));
    if (isStored) reset({ body: '' });
  });

  return (
    <>
      {characterCount >= COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          tone={characterCount > MAX_COMMENT_LENGTH ? 'error' : 'secondaryText'}
          style={styles.counter}
        >
          {commentStrings.characterCount(characterCount, MAX_COMMENT_LENGTH)}
        </Text>
      )}
      <FormField
        control={control}
        name="body"
        variant="pill"
        label={commentStrings.inputLabel}
        placeholder={commentStrings.placeholder}
        multiline
        style={[styles.input, characterCount >= LONG_DRAFT_CHARACTER_COUNT && styles.longInput]}
        trailing={
          <IconButton
            icon="send"
            label={commentStrings.post}
            tone="accent"
            iconSize={20}
            disabled={characterCount === 0 || formState.isSubmitting}
            onPress={() => submit()}
            style={styles.postButton}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: MAX_INPUT_HEIGHT },
  // Padding scrolls away with the text. A short draft needs it, as part of the touch target.
  longInput: { paddingVertical: 0, marginVertical: spacing.md },
  // Centred on one line of text, and beside the last of several.
  postButton: { alignSelf: 'flex-end', marginBottom: spacing.xs - 1 },
  counter: { alignSelf: 'flex-end', marginBottom: -spacing.sm },
});
