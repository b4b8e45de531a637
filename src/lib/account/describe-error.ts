import { accountErrorStrings, requestErrorStrings } from '@/i18n/account';
import { RefusedRequestError, ServerFaultError, UnreachableApiError } from '@/lib/api/api-error';

const messagesByCode: Record<string, string | undefined> = accountErrorStrings;

/** Returns the visitor's message for a failed account or comment request. */
export function describeError(error: unknown): string {
  if (error instanceof ServerFaultError && error.code === 'mail_unavailable') {
    return requestErrorStrings.mailUnavailable;
  }
  if (error instanceof UnreachableApiError) return requestErrorStrings.unreachable;
  if (!(error instanceof RefusedRequestError)) return requestErrorStrings.unexpected;
  if (error.retryAfterSec) return requestErrorStrings.rateLimited(error.retryAfterSec);
  return describeRefusalCode(error.code);
}

export function describeRefusalCode(code: string): string {
  return messagesByCode[code] ?? requestErrorStrings.unexpected;
}

export function hasErrorCode(error: unknown, code: keyof typeof accountErrorStrings): boolean {
  return error instanceof RefusedRequestError && error.code === code;
}
