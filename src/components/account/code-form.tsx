import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import {
  type SentCode,
  useRequestCodeMutation,
  useSignInMutation,
} from '@/hooks/mutations/use-auth-mutations';
import { useCountdown } from '@/hooks/use-countdown';
import { useToast } from '@/hooks/use-toast';
import { signInStrings } from '@/i18n/account';
import { describeError } from '@/lib/account/describe-error';
import { CODE_DIGIT_COUNT, codeFormSchema } from '@/lib/account/form-schemas';
import { sizes, spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';

import { FormField } from './form-field';

type Props = {
  sentCode: SentCode;
  onCodeSent(sentCode: SentCode): void;
  onSignedIn(result: { isNewAccount: boolean }): void;
  onChangeEmail(): void;
};

export function CodeForm({ sentCode, onCodeSent, onSignedIn, onChangeEmail }: Props) {
  const { email, expiresInSec, resendAtMs } = sentCode;
  const signIn = useSignInMutation();
  const requestCode = useRequestCodeMutation();
  const resendWaitSec = useCountdown(resendAtMs);
  const showToast = useToast();
  const { control, handleSubmit, setError, setValue, clearErrors, reset } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });
  const showError = (error: Error) => setError('code', { message: describeError(error) });
  const submit = handleSubmit(({ code }) => {
    if (signIn.isPending) return;
    signIn.mutate({ email, code }, { onSuccess: onSignedIn, onError: showError });
  });

  // `maxLength` would cut a pasted "123 456" short before the space is removed.
  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '');
    setValue('code', digits.slice(0, CODE_DIGIT_COUNT));
    clearErrors('code');
    if (digits.length === CODE_DIGIT_COUNT) void submit();
  }

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess(newCode) {
        reset();
        onCodeSent(newCode);
        showToast({ icon: 'mail', title: signInStrings.resent });
      },
      onError: showError,
    });
  }

  return (
    <>
      <FormField
        control={control}
        name="code"
        label={signInStrings.code}
        hint={signInStrings.codeLifetime(expiresInSec)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={changeCode}
        style={styles.code}
      />
      <Button label={signInStrings.signIn} isBusy={signIn.isPending} onPress={() => submit()} />
      {resendWaitSec > 0 ? (
        <View style={styles.countdown}>
          <Text tone="secondaryText" isCentered>
            {signInStrings.resendIn(resendWaitSec)}
          </Text>
        </View>
      ) : (
        <Button
          label={signInStrings.resend}
          variant="plain"
          isBusy={requestCode.isPending}
          onPress={resendCode}
        />
      )}
      <Button label={signInStrings.changeEmail} variant="plain" onPress={onChangeEmail} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  code: {
    fontFamily: textVariants.heading.fontFamily,
    fontSize: textVariants.heading.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
