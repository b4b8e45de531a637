import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { useQueueChange } from '@/hooks/use-offline-queue';
import { commentStrings } from '@/i18n/comments';

export function DeleteCommentButton({ comment }: { comment: { id: string; artworkId: string } }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const changeQueue = useQueueChange();

  function deleteComment(): void {
    setIsConfirming(false);
    void changeQueue((queue) => queue.deleteComment(comment.artworkId, comment.id));
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={commentStrings.deleteOwn}
        tone="secondaryText"
        iconSize={18}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={commentStrings.deleteTitle}
          message={commentStrings.deleteMessage}
          confirmLabel={commentStrings.delete}
          isDestructive
          onConfirm={deleteComment}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
