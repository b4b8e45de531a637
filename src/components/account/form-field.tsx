import { type ComponentProps, useState } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { signInStrings } from '@/i18n/account';
import { spacing } from '@/theme/metrics';

type Props<Values extends FieldValues> = ComponentProps<typeof TextField> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Shown below the field while it has no error. */
  hint?: string;
};

/** A TextField bound to react-hook-form. `onChangeText` replaces the default handler. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...props
}: Props<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = fieldState.error?.message;
  return (
    <View style={[styles.field, props.variant !== 'pill' && styles.formField]}>
      <TextField
        ref={ref}
        value={value}
        error={error}
        onChangeText={onChange}
        onBlur={onBlur}
        {...props}
      />
      {hint && !error && (
        <Text variant="small" tone="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function EmailField<Values extends FieldValues>(props: Omit<Props<Values>, 'label'>) {
  return (
    <FormField
      label={signInStrings.email}
      placeholder={signInStrings.emailPlaceholder}
      inputMode="email"
      autoComplete="email"
      // Password managers on iOS fill only a "username".
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? signInStrings.hidePassword : signInStrings.showPassword}
          tone="secondaryText"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  formField: { marginBottom: spacing.sm },
});
