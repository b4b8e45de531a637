import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ProgressRing } from '@/components/ui/progress-ring';
import { useServices } from '@/hooks/use-services';
import { downloadStrings } from '@/i18n/downloads';
import type { SpaceShortage } from '@/lib/downloads/download-manager';
import { sizes } from '@/theme/metrics';
import type { TourContent } from '@/types/catalog';

import { RemoveDownloadButton } from './remove-download-button';
import { SpaceShortageDialog } from './space-shortage-dialog';
import { useDownloadStatus } from './use-download-status';

/** One control for every state: download, cancel, retry, or remove. */
export function DownloadButton({ content }: { content: TourContent }) {
  const { downloadManager } = useServices();
  const { download, target, sizeText, fraction } = useDownloadStatus(content);
  const [shortage, setShortage] = useState<SpaceShortage | null>(null);
  const { id, title } = content.tour;

  if (download?.state === 'done') {
    return <RemoveDownloadButton tour={content.tour} icon="checkmark" />;
  }
  if (download?.state === 'queued' || download?.state === 'downloading') {
    return (
      <View style={styles.progress}>
        <IconButton
          icon="stop"
          iconSize={16}
          variant="glass"
          label={downloadStrings.cancel(title)}
          onPress={() => downloadManager.cancelDownload(id)}
        />
        <ProgressRing fraction={fraction} size={sizes.touchTarget} />
      </View>
    );
  }
  return (
    <>
      <IconButton
        icon={download ? 'refresh' : 'download-outline'}
        tone={download ? 'error' : 'text'}
        variant="glass"
        label={download ? downloadStrings.retry(title) : downloadStrings.download(title, sizeText)}
        onPress={() => setShortage(downloadManager.requestDownload(target))}
      />
      {shortage && (
        <SpaceShortageDialog
          content={content}
          shortage={shortage}
          onClose={() => setShortage(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { alignItems: 'center', justifyContent: 'center' } });
