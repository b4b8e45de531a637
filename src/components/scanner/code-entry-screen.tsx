import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { ScrollScreen } from '@/components/navigation/screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useRedeemCode } from '@/hooks/use-redeem-code';
import { codeEntryStrings, scannerStrings } from '@/i18n/scanner';
import {
  isValidCode,
  MAX_CODE_LENGTH,
  MIN_CODE_LENGTH,
  normalizeTypedCode,
} from '@/lib/artworks/artwork-code';
import { spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';

// Leaves room for the prefix and separators around the longest code.
const MAX_INPUT_LENGTH = 40;

const formSchema = z.object({
  code: z
    .string()
    .transform(normalizeTypedCode)
    .refine(isValidCode, codeEntryStrings.invalid(MIN_CODE_LENGTH, MAX_CODE_LENGTH)),
});

export function CodeEntryScreen() {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { mutate: redeemCode, isPending } = useRedeemCode({
    // Returns to a locked work's screen if it is beneath this one, and otherwise replaces this one.
    onFound: (artworkId) => router.dismissTo(`/artwork/${artworkId}`),
    onFailure(failure) {
      const { title, detail } = scannerStrings.failures[failure];
      form.setError('code', { message: `${title}. ${detail}` });
    },
  });
  const submitCode = form.handleSubmit(({ code }) => redeemCode(code));

  return (
    <ScrollScreen title={codeEntryStrings.title}>
      <Notice icon="qr-code-outline" message={codeEntryStrings.instruction} />
      <TextField
        label={codeEntryStrings.label}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => void submitCode()}
        error={fieldState.error?.message}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_INPUT_LENGTH}
        returnKeyType="go"
        submitBehavior="submit"
        style={styles.input}
      />
      {!fieldState.error && (
        <Text variant="small" tone="secondaryText">
          {codeEntryStrings.hint}
        </Text>
      )}
      <Button
        label={codeEntryStrings.submit}
        isBusy={isPending}
        onPress={() => void submitCode()}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  input: { ...textVariants.title, letterSpacing: spacing.xxs, paddingVertical: spacing.lg },
});
