import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { goBack } from '@/components/navigation/go-back';
import { ScrollScreen } from '@/components/navigation/screen';
import { Button } from '@/components/ui/button';
import type { SentCode } from '@/hooks/mutations/use-auth-mutations';
import { type SignInParams, useAccountState, useProfile } from '@/hooks/use-account';
import { signInStrings } from '@/i18n/account';

import { CodeForm } from './code-form';
import { EmailForm } from './email-form';
import { FormHeading } from './form-heading';
import { NameForm } from './name-form';
import { NewPasswordForm } from './new-password-form';
import { PasswordForm } from './password-form';
import { SignInBanner } from './sign-in-banner';

type Step =
  | { name: 'email'; email: string; isPasswordReset: boolean }
  | { name: 'password'; email: string }
  | { name: 'code'; sentCode: SentCode; isPasswordReset: boolean }
  | { name: 'displayName' }
  | { name: 'newPassword' };

/** All steps share one route, so that going back always returns to where the visitor was. */
export function SignInScreen() {
  const [wasSignedIn] = useState(useProfile() !== null);
  if (wasSignedIn) return <Redirect href="/profile" />;
  return (
    <ScrollScreen title={signInStrings.signIn}>
      <SignInSteps />
    </ScrollScreen>
  );
}

function SignInSteps() {
  const profile = useAccountState((state) => state.profile);
  const [step, setStep] = useState<Step>({
    name: 'email',
    email: profile?.email ?? '',
    isPasswordReset: false,
  });
  const askEmail = (email: string, isPasswordReset: boolean) =>
    setStep({ name: 'email', email, isPasswordReset });
  const skipButton = <Button label={signInStrings.skip} variant="plain" onPress={goBack} />;

  switch (step.name) {
    case 'email': {
      const { email, isPasswordReset } = step;
      return (
        <>
          <SignInBanner />
          {isPasswordReset ? (
            <FormHeading icon="key" {...signInStrings.resetPassword} />
          ) : (
            <ReasonHeading />
          )}
          <EmailForm
            initialEmail={email}
            isSignUpOffered={!isPasswordReset && !profile}
            onCodeSent={(sentCode) => setStep({ name: 'code', sentCode, isPasswordReset })}
            onUsePassword={(typedEmail) => setStep({ name: 'password', email: typedEmail })}
          />
        </>
      );
    }
    case 'password':
      return (
        <>
          <ReasonHeading />
          <PasswordForm
            initialEmail={step.email}
            onSignedIn={goBack}
            onUseCode={(email) => askEmail(email, false)}
            onForgotPassword={(email) => askEmail(email, true)}
          />
        </>
      );
    case 'code': {
      const { sentCode, isPasswordReset } = step;
      const message = signInStrings.codeSent(sentCode.email);
      return (
        <>
          <FormHeading icon="mail" title={signInStrings.checkEmail} message={message} />
          <CodeForm
            sentCode={sentCode}
            onCodeSent={(newCode) => setStep({ ...step, sentCode: newCode })}
            onChangeEmail={() => askEmail(sentCode.email, isPasswordReset)}
            onSignedIn={({ isNewAccount }) => {
              if (isNewAccount) setStep({ name: 'displayName' });
              else if (isPasswordReset) setStep({ name: 'newPassword' });
              else goBack();
            }}
          />
        </>
      );
    }
    case 'displayName':
      return (
        profile && (
          <>
            <FormHeading icon="checkmark" {...signInStrings.welcome} />
            <NameForm
              userId={profile.id}
              initialName=""
              submitLabel={signInStrings.continue}
              onSaved={goBack}
            />
            {skipButton}
          </>
        )
      );
    case 'newPassword':
      return (
        profile && (
          <>
            <FormHeading icon="key" {...signInStrings.newPassword} />
            <NewPasswordForm
              userId={profile.id}
              shouldAskCurrentPassword={false}
              onSaved={goBack}
            />
            {skipButton}
          </>
        )
      );
  }
}

/** Says why the visitor is here. */
function ReasonHeading() {
  const { reason } = useLocalSearchParams<Partial<SignInParams>>();
  // Fixed when it mounts, so that the heading does not change while the screen closes.
  const [wasSessionExpired] = useState(useAccountState((state) => state.isSessionExpired));
  if (wasSessionExpired) return <FormHeading icon="time" {...signInStrings.expired} />;
  if (reason === 'favourite')
    return <FormHeading icon="heart" {...signInStrings.reasons.favourite} />;
  if (reason === 'comment')
    return <FormHeading icon="chatbubble" {...signInStrings.reasons.comment} />;
  return <FormHeading icon="person" {...signInStrings.invitation} />;
}
