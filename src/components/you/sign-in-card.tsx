import { router } from 'expo-router';

import { FormHeading } from '@/components/account/form-heading';
import { SignOutButton } from '@/components/account/sign-out-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useAccountState } from '@/hooks/use-account';
import { signInStrings } from '@/i18n/account';

export function SignInCard() {
  const isSessionExpired = useAccountState((state) => state.isSessionExpired);
  const openSignIn = () => router.push('/sign-in');

  if (isSessionExpired) {
    return (
      <Card isHighlighted>
        <FormHeading icon="time" {...signInStrings.expired} />
        <Button label={signInStrings.signIn} onPress={openSignIn} />
        <SignOutButton variant="plain" />
      </Card>
    );
  }
  return (
    <Card isHighlighted>
      <FormHeading icon="person" {...signInStrings.invitation} />
      <Button label={signInStrings.signInOrJoin} onPress={openSignIn} />
    </Card>
  );
}
