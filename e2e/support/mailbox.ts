import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { API_PORT } from './addresses';

export const SMTP_PORT = API_PORT + 2;
export const MAIL_DIRECTORY = `output/e2e-mail/${SMTP_PORT}`;
/** The SMTP server answers recipients with this prefix as if it were out of service. */
export const UNDELIVERABLE_PREFIX = 'undeliverable';

export function generateEmail(prefix = 'visitor'): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

/** The file that holds the latest message to `recipient`. */
export function getMessagePath(recipient: string): string {
  return path.join(MAIL_DIRECTORY, `${encodeURIComponent(recipient)}.eml`);
}

/** Call this once the code request has been answered, which happens after delivery. */
export async function readSignInCode(recipient: string): Promise<string> {
  const message = await readFile(getMessagePath(recipient), 'utf8');
  const code = /Your code is (\d{6})/.exec(message)?.[1];
  if (!code) throw new Error(`The latest message to ${recipient} contains no code.`);
  return code;
}
