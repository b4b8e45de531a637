import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { radii, sizes, spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import { createStylesHook, useTheme } from '@/theme/use-theme';

import { Text } from './text';

type Props = TextInputProps & {
  ref?: Ref<TextInputInstance>;
  label: string;
  /** "pill", for a search bar or a composer, hides the label and shows the error above. */
  variant?: 'form' | 'pill';
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField(props: Props) {
  const {
    label,
    variant = 'form',
    error,
    leading,
    trailing,
    style,
    onFocus,
    onBlur,
    ...inputProps
  } = props;
  const { scheme, colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const errorText = error && (
    <Text variant="small" tone="error">
      {error}
    </Text>
  );

  return (
    <View style={styles.field}>
      {variant === 'form' && (
        <Text variant="smallLabel" tone="secondaryText" aria-hidden>
          {label}
        </Text>
      )}
      {/* A composer lies just above the keyboard, which would cover text beneath it. */}
      {variant === 'pill' && errorText}
      <View
        style={[
          styles.box,
          styles[variant],
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          style={[styles.input, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {variant === 'form' && errorText}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  form: { borderRadius: radii.md },
  pill: { borderRadius: sizes.button / 2 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
