import { goBack } from '@/components/navigation/go-back';
import { ScrollScreen } from '@/components/navigation/screen';
import { useProfile } from '@/hooks/use-account';
import { profileStrings } from '@/i18n/account';

import { NewPasswordForm } from './new-password-form';
import { SignedOutScreen } from './signed-out-screen';

export function SetPasswordScreen() {
  const profile = useProfile();
  if (!profile) return <SignedOutScreen title={profileStrings.setPassword} />;
  const { id, hasPassword } = profile;
  return (
    <ScrollScreen title={hasPassword ? profileStrings.changePassword : profileStrings.setPassword}>
      <NewPasswordForm userId={id} shouldAskCurrentPassword={hasPassword} onSaved={goBack} />
    </ScrollScreen>
  );
}
