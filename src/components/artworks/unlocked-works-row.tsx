import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { useExclusiveWorks } from '@/hooks/use-artworks';
import { unlockStrings } from '@/i18n/artworks';

export function UnlockedWorksRow() {
  const works = useExclusiveWorks() ?? [];
  const unlockedCount = works.filter(({ isLocked }) => !isLocked).length;
  return (
    <ListRow
      icon="sparkles-outline"
      label={unlockStrings.title}
      value={works.length > 0 ? unlockStrings.count(unlockedCount, works.length) : undefined}
      onPress={() => router.push('/unlocked-works')}
    />
  );
}
