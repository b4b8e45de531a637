import { router } from 'expo-router';

import { MembershipSection } from '@/components/membership/membership-section';
import { ScrollScreen } from '@/components/navigation/screen';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useAccountRefreshOnFocus, useProfile } from '@/hooks/use-account';
import { profileStrings } from '@/i18n/account';

import { DeleteAccountButton } from './delete-account-button';
import { IdentityCard } from './identity-card';
import { SignOutButton } from './sign-out-button';
import { SignedOutScreen } from './signed-out-screen';

export function ProfileScreen() {
  const profile = useProfile();
  useAccountRefreshOnFocus();
  if (!profile) return <SignedOutScreen title={profileStrings.title} />;

  return (
    <ScrollScreen title={profileStrings.title}>
      <IdentityCard profile={profile} />
      <MembershipSection profile={profile} />
      <SectionHeader title={profileStrings.account} />
      <ListGroup>
        <ListRow
          icon="create-outline"
          label={profileStrings.changeName}
          onPress={() => router.push('/change-name')}
        />
        <ListRow
          icon="key-outline"
          label={profile.hasPassword ? profileStrings.changePassword : profileStrings.setPassword}
          onPress={() => router.push('/set-password')}
        />
      </ListGroup>
      <SignOutButton variant="surface" />
      <DeleteAccountButton userId={profile.id} />
    </ScrollScreen>
  );
}
