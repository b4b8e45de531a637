import { Card } from '@/components/ui/card';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { settingsStrings } from '@/i18n/settings';

import { useOpenLink } from './use-open-link';

export function AboutSection() {
  const { name, address, contactEmail, contactPhone } = useCatalog().museum;
  const openLink = useOpenLink();
  const hasContact = Boolean(contactEmail || contactPhone);

  return (
    <>
      <SectionHeader title={settingsStrings.about} />
      <Card>
        <Text variant="label">{name}</Text>
        {address && (
          <Text variant="small" tone="secondaryText" selectable>
            {address}
          </Text>
        )}
        {hasContact && (
          <Text variant="small" tone="secondaryText">
            {settingsStrings.contactMessage}
          </Text>
        )}
      </Card>
      {hasContact && (
        <ListGroup>
          {contactEmail && (
            <ListRow
              icon="mail-outline"
              label={contactEmail}
              onPress={() => openLink(`mailto:${contactEmail}`)}
            />
          )}
          {contactPhone && (
            <ListRow
              icon="call-outline"
              label={contactPhone}
              onPress={() => openLink(`tel:${contactPhone.replace(/[^\d+]/g, '')}`)}
            />
          )}
        </ListGroup>
      )}
    </>
  );
}
