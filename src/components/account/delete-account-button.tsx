import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useDeleteAccountMutation } from '@/hooks/mutations/use-profile-mutations';
import { profileStrings } from '@/i18n/account';
import { sizes, spacing } from '@/theme/metrics';

import { RequestErrorText } from './request-error-text';

export function DeleteAccountButton({ userId }: { userId: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Touchable
        aria-label={profileStrings.deleteAccount}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      >
        <Text variant="button" tone="error" isCentered>
          {profileStrings.deleteAccount}
        </Text>
      </Touchable>
      {isConfirming && (
        <DeleteAccountDialog userId={userId} onCancel={() => setIsConfirming(false)} />
      )}
    </>
  );
}

function DeleteAccountDialog({ userId, onCancel }: { userId: string; onCancel(): void }) {
  const [shouldDeleteComments, setShouldDeleteComments] = useState(false);
  const deleteAccount = useDeleteAccountMutation(userId);
  return (
    <ConfirmDialog
      title={profileStrings.deleteTitle}
      message={profileStrings.deleteMessage}
      confirmLabel={profileStrings.confirmDelete}
      isDestructive
      isBusy={deleteAccount.isPending}
      onConfirm={() => deleteAccount.mutate({ deleteComments: shouldDeleteComments })}
      onCancel={onCancel}
    >
      <Touchable
        role="checkbox"
        aria-label={profileStrings.deleteComments}
        aria-checked={shouldDeleteComments}
        onPress={() => setShouldDeleteComments(!shouldDeleteComments)}
        style={styles.checkbox}
      >
        <Icon name={shouldDeleteComments ? 'checkbox' : 'square-outline'} size={26} tone="accent" />
        <Text style={styles.checkboxLabel}>{profileStrings.deleteComments}</Text>
      </Touchable>
      <RequestErrorText error={deleteAccount.error} />
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  checkbox: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.md,
  },
  checkboxLabel: { flex: 1 },
});
