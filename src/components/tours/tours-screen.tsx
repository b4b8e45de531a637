import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SyncStatus } from '@/components/catalog/sync-status';
import { ScrollScreen } from '@/components/navigation/screen';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useToursOnShow } from '@/hooks/use-tours';
import { keypadStrings, tourStrings } from '@/i18n/tours';
import { spacing } from '@/theme/metrics';
import type { TourCategory } from '@/types/catalog';

import { TourCard } from './tour-card';

const GROUP_ORDER: TourCategory[] = ['display', 'special', 'building', 'kids'];
// Kids comes early, so that a parent sees it without scrolling the row.
const FILTER_ORDER: TourCategory[] = ['display', 'kids', 'building', 'special'];

export function ToursScreen() {
  const tours = useToursOnShow();
  const [filter, setFilter] = useState<TourCategory | null>(null);
  const groups = (filter ? [filter] : GROUP_ORDER)
    .map((category) => ({
      category,
      contents: tours.filter(({ tour }) => tour.category === category),
    }))
    .filter(({ contents }) => contents.length > 0);

  return (
    <ScrollScreen
      isRefreshable
      title={tourStrings.title}
      actions={
        <IconButton
          icon="keypad"
          variant="glass"
          label={keypadStrings.open}
          onPress={() => router.push('/keypad')}
        />
      }
    >
      {tours.length > 0 && (
        <ChipRow label={tourStrings.filterLabel}>
          <Chip
            label={tourStrings.allFilter}
            isSelected={!filter}
            onPress={() => setFilter(null)}
          />
          {FILTER_ORDER.map((category) => (
            <Chip
              key={category}
              label={tourStrings.groups[category]}
              isSelected={filter === category}
              onPress={() => setFilter(category)}
            />
          ))}
        </ChipRow>
      )}
      {groups.map(({ category, contents }) => (
        <Fragment key={category}>
          <Text role="heading" variant="eyebrow" tone="accent" style={styles.groupTitle}>
            {tourStrings.groups[category]}
          </Text>
          {contents.map((content) => (
            <TourCard key={content.tour.id} content={content} />
          ))}
        </Fragment>
      ))}
      {tours.length === 0 && <EmptyState icon="headset-outline" {...tourStrings.empty} />}
      {tours.length > 0 && groups.length === 0 && (
        <EmptyState
          icon="headset-outline"
          {...tourStrings.emptyFilter}
          action={{ label: tourStrings.emptyFilter.action, onPress: () => setFilter(null) }}
        />
      )}
      <SyncStatus />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ groupTitle: { marginTop: spacing.sm } });
