import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/account/avatar';
import { RequestErrorText } from '@/components/account/request-error-text';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useBlockMutation, useReportMutation } from '@/hooks/mutations/use-moderation-mutations';
import { useToast } from '@/hooks/use-toast';
import { signInStrings } from '@/i18n/account';
import { blockStrings, commentStrings } from '@/i18n/comments';
import type { Toast } from '@/store/toast-store';
import { spacing } from '@/theme/metrics';
import type { ArtworkComment, ReportReason } from '@/types/account';

const REPORT_REASONS: ReportReason[] = ['offensive', 'spam', 'other'];

type Props = { comment: ArtworkComment; onClose(): void };

/** `userId` is null for a guest. */
export function CommentOptionsSheet({ userId, ...props }: Props & { userId: string | null }) {
  function openSignIn(): void {
    props.onClose();
    router.push('/sign-in');
  }

  return (
    <Sheet title={commentStrings.optionsTitle} onClose={props.onClose}>
      {userId === null ? (
        <>
          <Text tone="secondaryText">{commentStrings.signInToReport}</Text>
          <Button label={signInStrings.signIn} onPress={openSignIn} />
        </>
      ) : (
        <ModerationOptions userId={userId} {...props} />
      )}
    </Sheet>
  );
}

function ModerationOptions({ userId, comment, onClose }: Props & { userId: string }) {
  const report = useReportMutation(userId, comment.id);
  const block = useBlockMutation(userId);
  const showToast = useToast();
  const authorId = comment.userId;
  const isSending = report.isPending || block.isPending;
  const closeWithToast = (toast: Toast) => ({
    onSuccess() {
      onClose();
      showToast(toast);
    },
  });

  return (
    <>
      <CommentExcerpt comment={comment} />
      <RequestErrorText error={report.error ?? block.error} />
      {REPORT_REASONS.map((reason) => (
        <Button
          key={reason}
          label={commentStrings.reportReasons[reason]}
          variant="surface"
          disabled={isSending}
          isBusy={report.isPending && report.variables === reason}
          onPress={() =>
            report.mutate(reason, closeWithToast({ icon: 'flag', ...commentStrings.reported }))
          }
        />
      ))}
      {authorId !== null && (
        <Button
          label={blockStrings.block(comment.displayName)}
          icon="ban-outline"
          variant="danger"
          disabled={isSending}
          isBusy={block.isPending}
          onPress={() =>
            block.mutate(authorId, closeWithToast({ icon: 'ban', ...blockStrings.blocked }))
          }
        />
      )}
    </>
  );
}

function CommentExcerpt({ comment: { displayName, body } }: { comment: ArtworkComment }) {
  return (
    <View style={styles.excerpt}>
      <Avatar displayName={displayName} size="small" />
      <View style={styles.excerptTexts}>
        <Text variant="smallLabel">{displayName}</Text>
        <Text variant="small" tone="secondaryText" numberOfLines={2}>
          {body}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  excerptTexts: { flex: 1 },
});
