import { router, usePathname } from 'expo-router';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useTourActions } from '@/hooks/use-playback';
import { useTotalDownloadByteCount } from '@/hooks/use-tour-download';
import { downloadStrings } from '@/i18n/downloads';
import type { SpaceShortage } from '@/lib/downloads/download-manager';
import { formatMegabytes } from '@/lib/format/format-quantities';
import type { TourContent } from '@/types/catalog';

type Props = { content: TourContent; shortage: SpaceShortage; onClose(): void };

/** Leads to the downloads if there are any to remove, and otherwise streams the tour. */
export function SpaceShortageDialog({ content, shortage, onClose }: Props) {
  const { openTour } = useTourActions();
  const hasDownloads = useTotalDownloadByteCount() > 0;
  const isOnDownloadsScreen = usePathname() === '/downloads';
  const { title, message, manage, listenOnline } = downloadStrings.spaceDialog;
  const action =
    hasDownloads && !isOnDownloadsScreen
      ? { label: manage, run: () => router.navigate('/downloads') }
      : { label: listenOnline, run: () => openTour(content) };

  return (
    <ConfirmDialog
      title={title}
      message={message(
        formatMegabytes(shortage.requiredByteCount),
        formatMegabytes(shortage.freeByteCount),
      )}
      confirmLabel={action.label}
      onConfirm={() => {
        onClose();
        action.run();
      }}
      onCancel={onClose}
    />
  );
}
