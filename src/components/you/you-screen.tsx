import { router } from 'expo-router';

import { IdentityCard } from '@/components/account/identity-card';
import { UnlockedWorksRow } from '@/components/artworks/unlocked-works-row';
import { DownloadsRow } from '@/components/downloads/downloads-row';
import { MemberCard } from '@/components/membership/member-card';
import { ScrollScreen } from '@/components/navigation/screen';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Touchable } from '@/components/ui/touchable';
import { useProfile } from '@/hooks/use-account';
import { useFavouriteArtworks } from '@/hooks/use-favourites';
import { profileStrings, youStrings } from '@/i18n/account';
import { commonStrings } from '@/i18n/common';
import { favouriteStrings } from '@/i18n/favourites';
import { settingsStrings } from '@/i18n/settings';

import { SignInCard } from './sign-in-card';

export function YouScreen() {
  const favouriteCount = useFavouriteArtworks()?.length ?? 0;
  return (
    <ScrollScreen title={commonStrings.tabs.you}>
      <AccountSummary />
      <ListGroup>
        <ListRow
          icon="heart-outline"
          label={favouriteStrings.title}
          value={favouriteCount > 0 ? String(favouriteCount) : undefined}
          onPress={() => router.push('/favourites')}
        />
        <UnlockedWorksRow />
        <DownloadsRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="chatbubble-ellipses-outline"
          label={youStrings.assistant}
          onPress={() => router.push('/assistant')}
        />
        <ListRow
          icon="restaurant-outline"
          label={youStrings.dineAndShop}
          onPress={() => router.push('/dine-and-shop')}
        />
        <ListRow
          icon="person-outline"
          label={profileStrings.title}
          onPress={() => router.push('/profile')}
        />
        <ListRow
          icon="settings-outline"
          label={settingsStrings.title}
          onPress={() => router.push('/settings')}
        />
      </ListGroup>
    </ScrollScreen>
  );
}

function AccountSummary() {
  const profile = useProfile();
  if (!profile) return <SignInCard />;
  const { displayName, membership } = profile;
  if (membership) return <MemberCard displayName={displayName} membership={membership} />;
  return (
    <Touchable accessibilityHint={youStrings.openProfile} onPress={() => router.push('/profile')}>
      <IdentityCard profile={profile} />
    </Touchable>
  );
}
