import { useCallback, useRef } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useProfile, useSignInPrompt } from '@/hooks/use-account';
import { commentStrings } from '@/i18n/comments';
import { sizes, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

import { CommentComposer, type ComposerHandle } from './comment-composer';
import { CommentList } from './comment-list';

export function CommentsSection({ artworkId }: { artworkId: string }) {
  const styles = useStyles();
  const profile = useProfile();
  const composerRef = useRef<ComposerHandle>(null);
  const focusComposer = useCallback(() => composerRef.current?.focus(), []);
  const promptSignIn = useSignInPrompt({ reason: 'comment', artworkId }, focusComposer);

  return (
    <View style={styles.section}>
      <SectionHeader title={commentStrings.title} />
      {profile ? (
        <CommentComposer key={artworkId} ref={composerRef} artworkId={artworkId} />
      ) : (
        <Touchable
          aria-label={commentStrings.signInToComment}
          onPress={promptSignIn}
          style={styles.guestBox}
        >
          <Text tone="secondaryText" style={styles.guestText}>
            {commentStrings.placeholder}
          </Text>
          <Icon name="send" size={20} tone="accent" />
        </Touchable>
      )}
      <CommentList
        // An open sheet or dialog belongs to one user, and closes when their session ends.
        key={profile?.id}
        artworkId={artworkId}
        profile={profile}
        onEditText={(text) => {
          composerRef.current?.appendText(text);
          focusComposer();
        }}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: spacing.md },
  guestBox: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  guestText: { flex: 1 },
}));
