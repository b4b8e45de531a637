import { goBack } from '@/components/navigation/go-back';
import { ScrollScreen } from '@/components/navigation/screen';
import { useProfile } from '@/hooks/use-account';
import { profileStrings } from '@/i18n/account';

import { NameForm } from './name-form';
import { SignedOutScreen } from './signed-out-screen';

export function ChangeNameScreen() {
  const profile = useProfile();
  if (!profile) return <SignedOutScreen title={profileStrings.changeName} />;
  return (
    <ScrollScreen title={profileStrings.changeName}>
      <NameForm
        userId={profile.id}
        initialName={profile.displayName}
        submitLabel={profileStrings.save}
        onSaved={goBack}
      />
    </ScrollScreen>
  );
}
