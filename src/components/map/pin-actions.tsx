import { type Href, router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { StartTourButton } from '@/components/listings/start-tour-button';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useScheduledEvents } from '@/hooks/use-listings';
import { useTourActions } from '@/hooks/use-playback';
import { useTourContent } from '@/hooks/use-tours';
import { mapStrings } from '@/i18n/map';
import type { MapFeature } from '@/lib/map/map-features';
import { spacing } from '@/theme/metrics';
import type { Exhibition } from '@/types/catalog';

type Props = {
  feature: MapFeature;
  /** Given when the tour has a later stop on the map. */
  onNextStop?: () => void;
};

/** "Open" leads to the pin's record, or to its location screen if it has none. */
export function PinActions({ feature, onNextStop }: Props) {
  const { openStop } = useTourActions();
  switch (feature.kind) {
    case 'exhibition':
      return <ExhibitionActions exhibition={feature.exhibition} />;
    case 'outlet':
      return <OpenLink href={`/dine-and-shop?outletId=${feature.outlet.id}`} />;
    case 'artwork':
      return <OpenLink href={`/artwork/${feature.artwork.id}`} />;
    case 'stop':
      return (
        <View style={styles.row}>
          <Button
            label={mapStrings.open}
            onPress={() => openStop(feature.content, feature.stop.id)}
            style={styles.button}
          />
          {onNextStop && (
            <Button
              variant="outline"
              icon="footsteps-outline"
              label={mapStrings.nextStop}
              onPress={onNextStop}
              style={styles.button}
            />
          )}
        </View>
      );
    default:
      return <LocationActions pinId={feature.pin.id} />;
  }
}

function ExhibitionActions({ exhibition }: { exhibition: Exhibition }) {
  const tourContent = useTourContent(exhibition.tourId);
  return (
    <View style={styles.row}>
      <OpenLink href={`/exhibition/${exhibition.id}`} />
      {tourContent && (
        <StartTourButton content={tourContent} variant="outline" style={styles.button} />
      )}
    </View>
  );
}

function LocationActions({ pinId }: { pinId: string }) {
  const event = useScheduledEvents().find(({ locationPinId }) => locationPinId === pinId);
  return (
    <>
      {event && (
        <Text variant="small" numberOfLines={2}>
          {mapStrings.nextEvent(event.title)}
        </Text>
      )}
      <OpenLink href={`/location/${pinId}`} />
    </>
  );
}

function OpenLink({ href }: { href: Href }) {
  return <Button label={mapStrings.open} onPress={() => router.push(href)} style={styles.button} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
