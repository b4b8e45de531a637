import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { DownloadButton } from '@/components/downloads/download-button';
import { useDownloadStatus } from '@/components/downloads/use-download-status';
import { HeroScreen } from '@/components/navigation/hero-screen';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-app-status';
import { usePinLocation } from '@/hooks/use-pin-location';
import { useTourActions } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';
import { useTourDownload } from '@/hooks/use-tour-download';
import { useResumeStop, useTourProgress } from '@/hooks/use-tours';
import { tourStrings } from '@/i18n/tours';
import { formatMegabytes, joinDetails } from '@/lib/format/format-quantities';
import { listTourFiles, sumByteCounts } from '@/lib/media/media-file';
import { spacing } from '@/theme/metrics';
import type { TourContent } from '@/types/catalog';

import { StopList } from './stop-list';
import { TourProgressActions } from './tour-progress-actions';

export function TourDetailScreen({ content }: { content: TourContent }) {
  const { tour, stops } = content;
  const { playback } = useServices();
  const { openTour, openStop } = useTourActions();
  const resumeStop = useResumeStop(content);
  const { heardStopIds } = useTourProgress(tour.id);
  const heardCount = stops.filter((stop) => heardStopIds.includes(stop.id)).length;
  const startLocation = usePinLocation(stops[0]?.pinId);

  return (
    <HeroScreen
      image={tour}
      title={tour.title}
      actions={
        stops.some((stop) => stop.pinId) && (
          <IconButton
            icon="map-outline"
            variant="glass"
            label={tourStrings.showOnMap}
            onPress={() => router.push({ pathname: '/locate', params: { tourId: tour.id } })}
          />
        )
      }
      caption={
        <>
          <Text variant="eyebrow" tone="accent">
            {joinDetails(tourStrings.categories[tour.category], startLocation)}
          </Text>
          <Text role="heading" variant="heading">
            {tour.title}
          </Text>
          {tour.summary !== '' && <Text variant="small">{tour.summary}</Text>}
        </>
      }
    >
      <View style={styles.facts}>
        <Fact icon="time-outline" text={tourStrings.duration(tour.durationMin)} />
        <Fact icon="list-outline" text={tourStrings.stopCount(stops.length)} />
        <Fact icon="person-outline" text={tourStrings.audiences[tour.audience]} />
        <Fact
          icon="download-outline"
          text={formatMegabytes(sumByteCounts(listTourFiles(content)))}
        />
      </View>
      <View style={styles.actions}>
        <Button
          icon="play"
          label={resumeStop ? tourStrings.continueAt(resumeStop.order) : tourStrings.start}
          onPress={() => openTour(content)}
          style={styles.playButton}
        />
        <DownloadButton content={content} />
      </View>
      <DownloadStatusText content={content} />
      <OfflineNotice tourId={tour.id} />
      <SectionHeader title={tourStrings.stopsHeading}>
        {heardCount > 0 && (
          <Text variant="small" tone="secondaryText">
            {tourStrings.heardCount(heardCount, stops.length)}
          </Text>
        )}
      </SectionHeader>
      <StopList content={content} onSelect={(stopId) => openStop(content, stopId)} />
      <TourProgressActions
        content={content}
        onRestarted={() => router.navigate('/player')}
        onEnd={() => playback.endTour(tour.id)}
      />
    </HeroScreen>
  );
}

function OfflineNotice({ tourId }: { tourId: string }) {
  const isOnline = useIsOnline();
  const download = useTourDownload(tourId);
  if (isOnline || download?.installed) return null;
  return <Notice icon="cloud-offline-outline" message={tourStrings.offlineNotice} />;
}

// It lies below the buttons, which must not move under the finger when it appears.
function DownloadStatusText({ content }: { content: TourContent }) {
  const { statusText } = useDownloadStatus(content);
  if (!statusText) return null;
  return (
    <Text variant="small" tone="secondaryText" style={styles.downloadStatus}>
      {statusText}
    </Text>
  );
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} tone="accent" />
      <Text variant="small" tone="secondaryText">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  downloadStatus: { textAlign: 'right', marginTop: -spacing.xs },
  playButton: { flex: 1 },
});
