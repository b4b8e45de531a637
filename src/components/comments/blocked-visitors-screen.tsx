import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/account/avatar';
import { RequestErrorText } from '@/components/account/request-error-text';
import { SignedOutScreen } from '@/components/account/signed-out-screen';
import { ScrollScreen } from '@/components/navigation/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useUnblockMutation } from '@/hooks/mutations/use-moderation-mutations';
import { useBlockedUsersQuery } from '@/hooks/queries/use-comment-queries';
import { useProfile } from '@/hooks/use-account';
import { blockStrings } from '@/i18n/comments';
import { commonStrings } from '@/i18n/common';
import { describeError } from '@/lib/account/describe-error';
import { spacing } from '@/theme/metrics';

import { RowSkeleton } from './row-skeleton';

export function BlockedVisitorsScreen() {
  const profile = useProfile();
  if (!profile) return <SignedOutScreen title={blockStrings.title} />;
  return (
    <ScrollScreen title={blockStrings.title}>
      <BlockedVisitorList userId={profile.id} />
    </ScrollScreen>
  );
}

function BlockedVisitorList({ userId }: { userId: string }) {
  const query = useBlockedUsersQuery(userId);
  const unblock = useUnblockMutation(userId);

  if (query.isPending) return <RowSkeleton />;
  if (query.isLoadingError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={blockStrings.loadFailed}
        message={describeError(query.error)}
        action={{ label: commonStrings.tryAgain, onPress: () => void query.refetch() }}
      />
    );
  }
  if (query.data.length === 0) return <EmptyState icon="people-outline" {...blockStrings.empty} />;

  return (
    <>
      <Text tone="secondaryText">{blockStrings.explanation}</Text>
      <RequestErrorText error={unblock.error} />
      <ListGroup>
        {query.data.map(({ userId: blockedUserId, displayName }) => (
          <View key={blockedUserId} style={styles.row}>
            <Avatar displayName={displayName} size="small" />
            <View style={styles.content}>
              <Text style={styles.name}>{displayName}</Text>
              <Button
                label={blockStrings.unblock}
                aria-label={blockStrings.unblockVisitor(displayName)}
                variant="plain"
                isBusy={unblock.isPending && unblock.variables === blockedUserId}
                onPress={() => unblock.mutate(blockedUserId)}
                style={styles.button}
              />
            </View>
          </View>
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // The button moves below a name that leaves it no room.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  name: { flexShrink: 1, minWidth: 0 },
  button: { paddingHorizontal: 0, borderRadius: 0 },
});
