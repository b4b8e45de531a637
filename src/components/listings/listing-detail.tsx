import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncStatus } from '@/components/catalog/sync-status';
import { showOnMap } from '@/components/map/show-on-map';
import { HeroScreen } from '@/components/navigation/hero-screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Paragraphs } from '@/components/ui/paragraphs';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useCatalog } from '@/hooks/use-catalog';
import { listingStrings } from '@/i18n/listings';
import { mapStrings } from '@/i18n/map';
import { spacing } from '@/theme/metrics';
import type { Exhibition, MuseumEvent } from '@/types/catalog';

import { DetailTitle } from './detail-title';
import { FactRow } from './fact-row';
import { describeFloorAndWing } from './listing-text';

type Props = {
  listing: Exhibition | MuseumEvent;
  eyebrow: string;
  schedule: { label: string; text: string; note?: string };
  pinId: string;
  description: string;
  /** Without one, "Show on map" is the main button. */
  mainAction?: ReactNode;
  children?: ReactNode;
};

/** The layout that the detail screens of exhibitions and events share. */
export function ListingDetail(props: Props) {
  const { listing, eyebrow, schedule, pinId, description, mainAction, children } = props;
  const { museum, pinsById } = useCatalog();
  const pin = pinsById.get(pinId);
  const { facts } = listingStrings;

  return (
    <HeroScreen
      image={listing}
      title={listing.title}
      caption={
        <>
          <Text variant="eyebrow" tone="accent">
            {eyebrow}
          </Text>
          <DetailTitle title={listing.title} />
        </>
      }
    >
      <Card style={styles.facts}>
        <FactRow icon="calendar-outline" {...schedule} />
        {pin && (
          <FactRow
            icon="location-outline"
            label={facts.location}
            text={pin.name}
            note={describeFloorAndWing(pin, museum)}
          />
        )}
        {listing.priceNote && (
          <FactRow icon="ticket-outline" label={facts.price} text={listing.priceNote} />
        )}
      </Card>
      <View style={styles.actions}>
        {mainAction && <View style={styles.action}>{mainAction}</View>}
        <Button
          icon="map-outline"
          variant={mainAction ? 'outline' : 'primary'}
          label={mapStrings.showOnMap}
          onPress={() => showOnMap(pinId)}
          style={styles.action}
        />
      </View>
      {description !== '' && (
        <>
          <SectionHeader title={listingStrings.about} />
          <Paragraphs text={description} />
        </>
      )}
      {children}
      <SyncStatus />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1 },
});
