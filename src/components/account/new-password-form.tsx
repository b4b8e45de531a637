import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { useSetPasswordMutation } from '@/hooks/mutations/use-profile-mutations';
import { useToast } from '@/hooks/use-toast';
import { profileStrings } from '@/i18n/account';
import { describeError, hasErrorCode } from '@/lib/account/describe-error';
import { newPasswordFormSchema } from '@/lib/account/form-schemas';

import { PasswordField } from './form-field';

type Props = { userId: string; shouldAskCurrentPassword: boolean; onSaved(): void };

export function NewPasswordForm({ userId, shouldAskCurrentPassword, onSaved }: Props) {
  const setPassword = useSetPasswordMutation(userId);
  const showToast = useToast();
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const submit = handleSubmit((passwords) => {
    if (setPassword.isPending) return;
    setPassword.mutate(passwords, {
      onSuccess() {
        showToast({ icon: 'key', title: profileStrings.passwordSaved });
        onSaved();
      },
      onError(error) {
        const isAboutCurrent =
          shouldAskCurrentPassword && hasErrorCode(error, 'current_password_incorrect');
        setError(isAboutCurrent ? 'currentPassword' : 'password', {
          message: describeError(error),
        });
      },
    });
  });

  return (
    <>
      {shouldAskCurrentPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={profileStrings.currentPassword}
          hint={profileStrings.currentPasswordHint}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label={profileStrings.newPassword}
        hint={profileStrings.newPasswordHint}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Button label={profileStrings.save} isBusy={setPassword.isPending} onPress={() => submit()} />
    </>
  );
}
