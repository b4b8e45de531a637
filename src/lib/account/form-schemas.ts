import * as z from 'zod';

import { accountErrorStrings as messages } from '@/i18n/account';
import { countCharacters } from '@/lib/format/count-characters';

export const CODE_DIGIT_COUNT = 6;
export const MAX_COMMENT_LENGTH = 500;
const MAX_EMAIL_LENGTH = 254;
const MAX_DISPLAY_NAME_LENGTH = 40;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

function buildLengthCheck(minLength: number, maxLength: number): (text: string) => boolean {
  return (text) => countCharacters(text) >= minLength && countCharacters(text) <= maxLength;
}

// Only the outline: the server decides, and accepts international addresses.
const email = z
  .string()
  .trim()
  .max(MAX_EMAIL_LENGTH, messages.invalid_email)
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, messages.invalid_email);

export const emailFormSchema = z.object({ email });

export const passwordFormSchema = z.object({
  email,
  password: z.string().min(1, messages.password_missing),
});

export const codeFormSchema = z.object({
  code: z.string().length(CODE_DIGIT_COUNT, messages.code_length),
});

export const nameFormSchema = z.object({
  displayName: z
    .string()
    .trim()
    .refine(buildLengthCheck(1, MAX_DISPLAY_NAME_LENGTH), messages.display_name_length),
});

export const newPasswordFormSchema = z.object({
  currentPassword: z.string(),
  password: z
    .string()
    .refine(buildLengthCheck(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH), messages.password_length),
});

export const commentFormSchema = z.object({
  body: z.string().trim().refine(buildLengthCheck(1, MAX_COMMENT_LENGTH), messages.comment_length),
});
