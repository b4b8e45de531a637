import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { useSyncAction } from '@/hooks/use-sync-action';
import { listingStrings } from '@/i18n/listings';

type Props = { icon: IconName; title: string; message: string };

/** The empty state of content that the museum has not published yet. It offers a sync. */
export function UnpublishedState(props: Props) {
  return <EmptyState {...props} action={useSyncAction(listingStrings.checkAgain)} />;
}
