import type { Membership } from '@/types/account';

/** `today` is the museum's date. A membership is valid through the whole of its last day. */
export function isMembershipExpired({ expiresOn }: Membership, today: string): boolean {
  return expiresOn !== null && expiresOn < today;
}
