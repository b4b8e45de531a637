import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { type SentCode, useRequestCodeMutation } from '@/hooks/mutations/use-auth-mutations';
import { signInStrings } from '@/i18n/account';
import { describeError } from '@/lib/account/describe-error';
import { emailFormSchema } from '@/lib/account/form-schemas';

import { EmailField } from './form-field';

type Props = {
  initialEmail: string;
  isSignUpOffered: boolean;
  onCodeSent(sentCode: SentCode): void;
  onUsePassword(email: string): void;
};

export function EmailForm({ initialEmail, isSignUpOffered, onCodeSent, onUsePassword }: Props) {
  const requestCode = useRequestCodeMutation();
  const { control, handleSubmit, setError, getValues } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(email, {
      onSuccess: onCodeSent,
      onError: (error) => setError('email', { message: describeError(error) }),
    });
  });

  return (
    <>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <Button
        label={signInStrings.sendCode}
        isBusy={requestCode.isPending}
        onPress={() => submit()}
      />
      {isSignUpOffered && (
        <Text variant="small" tone="secondaryText" isCentered>
          {signInStrings.newHere}
        </Text>
      )}
      <Button
        label={signInStrings.usePassword}
        variant="plain"
        onPress={() => onUsePassword(getValues('email'))}
      />
    </>
  );
}
