import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useMuseumDate } from '@/hooks/use-app-status';
import { membershipStrings } from '@/i18n/membership';
import { isMembershipExpired } from '@/lib/account/membership';
import type { Profile } from '@/types/account';

import { MemberCard } from './member-card';

export function MembershipSection({ profile: { displayName, membership } }: { profile: Profile }) {
  const today = useMuseumDate();
  return (
    <>
      <SectionHeader title={membershipStrings.title} />
      {membership ? (
        <MemberCard displayName={displayName} membership={membership} />
      ) : (
        <Card>
          <Text variant="label">{membershipStrings.tiers.none}</Text>
          <Text variant="small" tone="secondaryText">
            {membershipStrings.joinHint}
          </Text>
        </Card>
      )}
      {membership && isMembershipExpired(membership, today) && (
        <Notice icon="time-outline" message={membershipStrings.renewHint} />
      )}
    </>
  );
}
