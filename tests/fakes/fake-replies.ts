import type { components } from '@/types/api.generated';

export type Schemas = components['schemas'];
export type FakeReply = { status: number; body?: unknown };

export const NO_CONTENT: FakeReply = { status: 204 };

/** The type argument checks `body` against the generated schema of that name. */
export function buildReply<Name extends keyof Schemas>(
  body: Schemas[Name],
  status = 200,
): FakeReply {
  return { status, body };
}

export function buildRefusal(status: number, code: string, retryAfterSec?: number): FakeReply {
  return buildReply<'ErrorResponse'>({ code, message: code, retryAfterSec }, status);
}
