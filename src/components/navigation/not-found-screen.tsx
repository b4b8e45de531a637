import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/empty-state';
import { commonStrings } from '@/i18n/common';

import { ScrollScreen } from './screen';

/** For an unknown link, and for content that has ended or been unpublished. */
export function NotFoundScreen() {
  return (
    <ScrollScreen>
      <EmptyState
        icon="compass-outline"
        {...commonStrings.notFound}
        action={{ label: commonStrings.goHome, onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}
