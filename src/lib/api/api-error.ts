import { isAxiosError } from 'axios';

import type { components } from '@/types/api.generated';

type ErrorResponse = components['schemas']['ErrorResponse'];

/** The server understood the request and refused it. Sending it again unchanged will not help. */
export class RefusedRequestError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly retryAfterSec: number | null,
  ) {
    super(`The API refused the request with status ${status} and code "${code}".`);
  }
}

/** No usable reply: offline, a timeout, a server fault or a captive portal. Worth retrying. */
export class UnreachableApiError extends Error {}

/** The API is up, but a service behind it is down. `code` names which. */
export class ServerFaultError extends UnreachableApiError {
  constructor(readonly code: string) {
    super(`The API failed with code "${code}".`);
  }
}

export function toApiError(error: unknown): RefusedRequestError | UnreachableApiError {
  const response = isAxiosError<Partial<ErrorResponse> | null>(error) ? error.response : undefined;
  if (response?.data?.code && response.status < 500) {
    const { code, retryAfterSec = null } = response.data;
    return new RefusedRequestError(response.status, code, retryAfterSec);
  }
  if (response?.data?.code) return new ServerFaultError(response.data.code);
  return new UnreachableApiError('The API gave no usable reply.', { cause: error });
}
