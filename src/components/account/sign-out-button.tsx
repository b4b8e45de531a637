import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { useSignOutMutation } from '@/hooks/mutations/use-auth-mutations';
import { useOwnActions } from '@/hooks/use-account';
import { profileStrings } from '@/i18n/account';

import { RequestErrorText } from './request-error-text';

export function SignOutButton({ variant }: { variant: 'surface' | 'plain' }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOutMutation();
  const unsentCount = useOwnActions().length;

  return (
    <>
      <Button
        label={profileStrings.signOut}
        variant={variant}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={profileStrings.signOutTitle}
          message={profileStrings.signOutMessage}
          confirmLabel={
            unsentCount > 0 ? profileStrings.signOutAnyway : profileStrings.confirmSignOut
          }
          isDestructive={unsentCount > 0}
          isBusy={signOut.isPending}
          onConfirm={() => signOut.mutate()}
          onCancel={() => setIsConfirming(false)}
        >
          {unsentCount > 0 && (
            <Notice
              icon="warning-outline"
              tone="error"
              message={profileStrings.unsentWarning(unsentCount)}
            />
          )}
          <RequestErrorText error={signOut.error} />
        </ConfirmDialog>
      )}
    </>
  );
}
