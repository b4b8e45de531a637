import { StyleSheet } from 'react-native';

import { PendingBadge } from '@/components/account/pending-badge';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useCountdown } from '@/hooks/use-countdown';
import { useQueueChange } from '@/hooks/use-offline-queue';
import { commentStrings } from '@/i18n/comments';
import { describeRefusalCode } from '@/lib/account/describe-error';
import { type CommentAction, getRetryAtMs } from '@/lib/offline-queue/queued-action';
import { spacing } from '@/theme/metrics';

import { CommentLayout } from './comment-layout';
import { DeleteCommentButton } from './delete-comment-button';

type Props = { action: CommentAction; displayName: string; onEditText(text: string): void };

/** A comment that the server has not accepted: pending, waiting out a 429, or refused. */
export function QueuedComment({ action, displayName, onEditText }: Props) {
  const { id, body, refusalCode } = action;
  const waitSec = useCountdown(getRetryAtMs(action));
  const changeQueue = useQueueChange();

  async function moveToComposer(): Promise<void> {
    if (await changeQueue((queue) => queue.discardAction(id))) onEditText(body);
  }

  return (
    <CommentLayout
      displayName={displayName}
      isOwn
      body={body}
      status={
        refusalCode ? (
          <Text variant="captionLabel" tone="error">
            {commentStrings.notPosted}
          </Text>
        ) : (
          <PendingBadge />
        )
      }
      control={<DeleteCommentButton comment={action} />}
    >
      {waitSec > 0 && (
        <Text variant="small" tone="secondaryText">
          {commentStrings.wait(waitSec)}
        </Text>
      )}
      {refusalCode && (
        <>
          <Text variant="small" tone="error">
            {describeRefusalCode(refusalCode)}
          </Text>
          <Chip
            label={commentStrings.edit}
            icon="create-outline"
            onPress={moveToComposer}
            style={styles.edit}
          />
        </>
      )}
    </CommentLayout>
  );
}

const styles = StyleSheet.create({ edit: { alignSelf: 'flex-start', marginTop: spacing.xs } });
