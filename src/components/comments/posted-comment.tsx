import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useMuseumDate } from '@/hooks/use-app-status';
import { useCatalog } from '@/hooks/use-catalog';
import { commentStrings } from '@/i18n/comments';
import { syncStrings } from '@/i18n/common';
import { formatDate, toWallClock } from '@/lib/museum-time/museum-clock';
import type { ArtworkComment } from '@/types/account';

import { CommentLayout } from './comment-layout';
import { DeleteCommentButton } from './delete-comment-button';

type Props = { comment: ArtworkComment; isOwn: boolean; onOpenOptions(): void };

export function PostedComment({ comment, isOwn, onOpenOptions }: Props) {
  const { date, time } = toWallClock(comment.createdAt, useCatalog().museum);
  const isToday = date === useMuseumDate();

  return (
    <CommentLayout
      displayName={comment.displayName}
      isOwn={isOwn}
      body={comment.body}
      status={
        <Text variant="caption" tone="secondaryText">
          {isToday ? syncStrings.today(time) : formatDate(date, 'd MMM yyyy')}
        </Text>
      }
      control={
        isOwn ? (
          <DeleteCommentButton comment={comment} />
        ) : (
          <IconButton
            icon="ellipsis-horizontal"
            label={commentStrings.options(comment.displayName)}
            tone="secondaryText"
            iconSize={18}
            onPress={onOpenOptions}
          />
        )
      }
    >
      {comment.status === 'hidden' && (
        <Text variant="small" tone="accent">
          {commentStrings.hidden}
        </Text>
      )}
    </CommentLayout>
  );
}
