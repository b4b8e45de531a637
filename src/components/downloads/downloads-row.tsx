import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { useTotalDownloadByteCount } from '@/hooks/use-tour-download';
import { downloadStrings } from '@/i18n/downloads';
import { formatMegabytes } from '@/lib/format/format-quantities';

export function DownloadsRow() {
  const byteCount = useTotalDownloadByteCount();
  return (
    <ListRow
      icon="download-outline"
      label={downloadStrings.title}
      value={byteCount > 0 ? formatMegabytes(byteCount) : undefined}
      onPress={() => router.push('/downloads')}
    />
  );
}
