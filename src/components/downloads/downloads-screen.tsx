import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ThumbnailRow } from '@/components/catalog/thumbnail-row';
import { ScrollScreen } from '@/components/navigation/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { useTotalDownloadByteCount } from '@/hooks/use-tour-download';
import { useTourContent, useToursOnShow } from '@/hooks/use-tours';
import { downloadStrings } from '@/i18n/downloads';
import { formatMegabytes, joinDetails } from '@/lib/format/format-quantities';
import { sizes, spacing } from '@/theme/metrics';
import type { TourContent } from '@/types/catalog';

import { DownloadButton } from './download-button';
import { RemoveDownloadButton } from './remove-download-button';
import { useDownloadStatus } from './use-download-status';

export function DownloadsScreen() {
  const downloadsByTourId = useStore(useServices().downloadsStore, (state) => state.downloads);
  const downloads = Object.values(downloadsByTourId);
  const otherTours = useToursOnShow().filter(({ tour }) => !downloadsByTourId[tour.id]);
  const totalByteCount = useTotalDownloadByteCount();
  const { action, ...emptyTexts } = downloadStrings.empty;
  return (
    <ScrollScreen title={downloadStrings.title}>
      {downloads.length === 0 && (
        <EmptyState
          icon="download-outline"
          {...emptyTexts}
          action={{ label: action, onPress: () => router.dismissTo('/tours') }}
        />
      )}
      {totalByteCount > 0 && (
        <Text variant="small" tone="secondaryText">
          {downloadStrings.total(formatMegabytes(totalByteCount))}
        </Text>
      )}
      {downloads.map(({ target }) => (
        <DownloadItem key={target.tour.id} content={target} />
      ))}
      {downloads.length > 0 && otherTours.length > 0 && (
        <>
          <SectionHeader title={downloadStrings.moreHeading} />
          {otherTours.map((content) => (
            <DownloadItem key={content.tour.id} content={content} />
          ))}
        </>
      )}
    </ScrollScreen>
  );
}

function DownloadItem({ content }: { content: TourContent }) {
  const { tour } = content;
  const { download, sizeText, statusText } = useDownloadStatus(content);
  const isOnShow = useTourContent(tour.id) !== undefined;
  const isDone = download?.state === 'done';
  const isRemovable = isDone || download?.state === 'failed';
  const controlCount = Number(!isDone) + Number(isRemovable);

  return (
    <View style={styles.item}>
      <ThumbnailRow
        image={tour}
        title={tour.title}
        details={joinDetails(
          download && !isDone ? statusText : sizeText,
          !isOnShow && downloadStrings.notOnShow,
        )}
        trailing={<View style={{ width: controlCount * sizes.touchTarget }} />}
        onPress={() => router.push(`/tour/${tour.id}`)}
      />
      <View style={styles.controls}>
        {!isDone && <DownloadButton content={content} />}
        {isRemovable && <RemoveDownloadButton tour={tour} icon="trash-outline" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { justifyContent: 'center' },
  controls: { position: 'absolute', right: spacing.md, flexDirection: 'row', gap: spacing.sm },
});
