import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useSearchHistory } from '@/hooks/use-search';
import { searchStrings } from '@/i18n/search';
import { radii, sizes, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/use-theme';

export function RecentSearches({ onSelect }: { onSelect(query: string): void }) {
  const styles = useStyles();
  const { queries, deleteQueries } = useSearchHistory();
  if (queries.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={searchStrings.recentHeading}
        action={{ label: searchStrings.clearHistory, onPress: () => deleteQueries(queries) }}
      />
      <View style={styles.entries}>
        {queries.map((query) => (
          <View key={query} style={styles.entry}>
            <Touchable
              aria-label={searchStrings.searchAgain(query)}
              onPress={() => onSelect(query)}
              style={styles.query}
            >
              <Text variant="smallLabel" numberOfLines={1}>
                {query}
              </Text>
            </Touchable>
            <IconButton
              icon="close"
              iconSize={16}
              tone="secondaryText"
              label={searchStrings.deleteEntry(query)}
              onPress={() => deleteQueries([query])}
            />
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  entries: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  entry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  query: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
  },
}));
