import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useServices } from '@/hooks/use-services';
import { downloadStrings } from '@/i18n/downloads';
import type { Tour } from '@/types/catalog';

export function RemoveDownloadButton({ tour, icon }: { tour: Tour; icon: IconName }) {
  const { downloadManager } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={icon}
        tone="accent"
        variant="glass"
        label={downloadStrings.remove(tour.title)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={downloadStrings.removeDialog.title}
          message={downloadStrings.removeDialog.message(tour.title)}
          confirmLabel={downloadStrings.removeDialog.action}
          isDestructive
          onConfirm={() => downloadManager.removeDownload(tour.id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
