import { useMemo } from 'react';

import { useDownloadedByteCount, useTourDownload } from '@/hooks/use-tour-download';
import { downloadStrings } from '@/i18n/downloads';
import type { TourDownload } from '@/lib/downloads/download-state';
import { formatMegabytes } from '@/lib/format/format-quantities';
import { listTourFiles, sumByteCounts } from '@/lib/media/media-file';
import type { TourContent } from '@/types/catalog';

type DownloadStatus = {
  download: TourDownload | undefined;
  /** The version that a download or a retry fetches. */
  target: TourContent;
  sizeText: string;
  fraction: number;
  statusText: string | undefined;
};

export function useDownloadStatus(content: TourContent): DownloadStatus {
  const download = useTourDownload(content.tour.id);
  const receivedByteCount = useDownloadedByteCount(content.tour.id);
  const target = download?.target ?? content;
  const totalByteCount = useMemo(() => sumByteCounts(listTourFiles(target)), [target]);
  const sizeText = formatMegabytes(totalByteCount);
  const statusTexts = {
    queued: downloadStrings.queued,
    downloading: downloadStrings.progress(formatMegabytes(receivedByteCount), sizeText),
    done: downloadStrings.done,
    failed: download?.installed ? downloadStrings.updateFailed : downloadStrings.failed,
  };
  return {
    download,
    target,
    sizeText,
    fraction: receivedByteCount / totalByteCount,
    statusText: download && statusTexts[download.state],
  };
}
