import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { useSignInMutation } from '@/hooks/mutations/use-auth-mutations';
import { signInStrings } from '@/i18n/account';
import { describeError, hasErrorCode } from '@/lib/account/describe-error';
import { passwordFormSchema } from '@/lib/account/form-schemas';

import { EmailField, PasswordField } from './form-field';

type Props = {
  initialEmail: string;
  onSignedIn(): void;
  onUseCode(email: string): void;
  onForgotPassword(email: string): void;
};

export function PasswordForm({ initialEmail, onSignedIn, onUseCode, onForgotPassword }: Props) {
  const signIn = useSignInMutation();
  const { control, handleSubmit, setError, setFocus, getValues } = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const submit = handleSubmit((credentials) => {
    if (signIn.isPending) return;
    signIn.mutate(credentials, {
      onSuccess: onSignedIn,
      onError(error) {
        const fieldName = hasErrorCode(error, 'invalid_email') ? 'email' : 'password';
        setError(fieldName, { message: describeError(error) });
      },
    });
  });

  return (
    <>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={signInStrings.password}
        autoComplete="current-password"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Button label={signInStrings.signIn} isBusy={signIn.isPending} onPress={() => submit()} />
      <Button
        label={signInStrings.forgotPassword}
        variant="plain"
        onPress={() => onForgotPassword(getValues('email'))}
      />
      <Button
        label={signInStrings.useCode}
        variant="plain"
        onPress={() => onUseCode(getValues('email'))}
      />
    </>
  );
}
