import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useCommentsQuery } from '@/hooks/queries/use-comment-queries';
import { useOwnActions } from '@/hooks/use-account';
import { useIsOnline } from '@/hooks/use-app-status';
import { commentStrings } from '@/i18n/comments';
import { commonStrings } from '@/i18n/common';
import { listComments } from '@/lib/comments/comment-cache';
import { applyQueuedActions } from '@/lib/comments/comment-thread';
import { spacing } from '@/theme/metrics';
import type { ArtworkComment, Profile } from '@/types/account';

import { CommentOptionsSheet } from './comment-options-sheet';
import { PostedComment } from './posted-comment';
import { QueuedComment } from './queued-comment';
import { RowSkeleton } from './row-skeleton';

type Props = { artworkId: string; profile: Profile | null; onEditText(text: string): void };

export function CommentList({ artworkId, profile, onEditText }: Props) {
  const userId = profile?.id ?? null;
  const query = useCommentsQuery(userId, artworkId);
  const [selectedComment, setSelectedComment] = useState<ArtworkComment | null>(null);
  const actions = useOwnActions().filter(
    (action) => action.userId === userId && action.artworkId === artworkId,
  );
  const { queued, posted } = applyQueuedActions(
    query.data ? listComments(query.data) : [],
    actions,
  );
  const isEmpty = queued.length + posted.length === 0;

  return (
    <>
      {!isEmpty && (
        <View role="list" aria-label={commentStrings.title} style={styles.list}>
          {profile &&
            queued.map((action) => (
              <QueuedComment
                key={action.id}
                action={action}
                displayName={profile.displayName}
                onEditText={onEditText}
              />
            ))}
          {posted.map((comment) => (
            <PostedComment
              key={comment.id}
              comment={comment}
              isOwn={comment.userId === profile?.id}
              onOpenOptions={() => setSelectedComment(comment)}
            />
          ))}
        </View>
      )}
      <ListFooter query={query} isEmpty={isEmpty} />
      {selectedComment && (
        <CommentOptionsSheet
          comment={selectedComment}
          userId={userId}
          onClose={() => setSelectedComment(null)}
        />
      )}
    </>
  );
}

type FooterProps = { query: ReturnType<typeof useCommentsQuery>; isEmpty: boolean };

function ListFooter({ query, isEmpty }: FooterProps) {
  const isOnline = useIsOnline();
  const hasMore = !query.data || query.hasNextPage;
  const loadMore = () => void (query.data ? query.fetchNextPage() : query.refetch());

  if (!hasMore) {
    return (
      isEmpty && (
        <Text variant="small" tone="secondaryText">
          {commentStrings.empty}
        </Text>
      )
    );
  }
  // Reconnecting refetches the list.
  if (!isOnline) return <Notice icon="cloud-offline-outline" message={commentStrings.offline} />;
  if (query.isPending || query.isFetchingNextPage) return <RowSkeleton />;
  if (query.isLoadingError || query.isFetchNextPageError) {
    return (
      <Notice icon="alert-circle-outline" tone="error" message={commentStrings.loadFailed}>
        <Button label={commonStrings.tryAgain} variant="outline" onPress={loadMore} />
      </Notice>
    );
  }
  return <Button label={commentStrings.showMore} variant="surface" onPress={loadMore} />;
}

const styles = StyleSheet.create({ list: { gap: spacing.xs } });
