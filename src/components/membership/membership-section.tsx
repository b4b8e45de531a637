import { DetailRow } from '@/components/settings/detail-row';
import { ListGroup } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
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
        <ListGroup>
          <DetailRow icon="ribbon-outline" {...membershipStrings.joinHint} />
          <DetailRow icon="qr-code-outline" {...membershipStrings.linkHint} />
        </ListGroup>
      )}
      {membership && isMembershipExpired(membership, today) && (
        <Notice icon="time-outline" message={membershipStrings.renewHint} />
      )}
    </>
  );
}
