import { router } from 'expo-router';
import { Platform } from 'react-native';

import { ListGroup, ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useProfile } from '@/hooks/use-account';
import { useCatalog } from '@/hooks/use-catalog';
import { blockStrings } from '@/i18n/comments';
import { settingsStrings } from '@/i18n/settings';

import { DetailRow } from './detail-row';
import { useOpenLink } from './use-open-link';

export function PrivacySection() {
  const { privacyUrl } = useCatalog().museum;
  const isSignedIn = useProfile() !== null;
  const openLink = useOpenLink();
  const { privacyNotes } = settingsStrings;
  return (
    <>
      <SectionHeader title={settingsStrings.privacy} />
      <ListGroup>
        <DetailRow icon="phone-portrait-outline" {...privacyNotes.guest} />
        <DetailRow icon="person-outline" {...privacyNotes.account} />
        <DetailRow icon="paper-plane-outline" {...privacyNotes.sentData} />
        {Platform.OS === 'android' && <DetailRow icon="qr-code-outline" {...privacyNotes.mlKit} />}
      </ListGroup>
      {(privacyUrl || isSignedIn) && (
        <ListGroup>
          {privacyUrl && (
            <ListRow
              icon="shield-checkmark-outline"
              label={settingsStrings.privacyPolicy}
              onPress={() => openLink(privacyUrl)}
            />
          )}
          {isSignedIn && (
            <ListRow
              icon="ban-outline"
              label={blockStrings.title}
              onPress={() => router.push('/blocked-visitors')}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
