import { useEffect, useRef, useState } from 'react';
import { SectionList } from 'react-native';

import { ArtworkIndexFallback } from '@/components/artworks/artwork-index-fallback';
import { useScreenContentStyle } from '@/components/navigation/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useArtworkIndex } from '@/hooks/use-catalog';
import { useSearchResults } from '@/hooks/use-search';
import { searchStrings } from '@/i18n/search';
import type { SearchGroup, SearchKind, SearchRecord } from '@/lib/search/catalog-search';

import { ResultsSkeleton } from './results-skeleton';
import { SearchResultRow } from './search-result-row';

const COLLAPSED_ROW_COUNT = 4;

type Section = { group: SearchGroup; data: SearchRecord[] };

type Props = { query: string; onOpenResult(): void; onBrowse(): void };

export function SearchResultList({ query, onOpenResult, onBrowse }: Props) {
  const results = useSearchResults(query);
  const hasArtworkIndex = useArtworkIndex() !== null;
  const [expandedKinds, setExpandedKinds] = useState<SearchKind[]>([]);
  const groups = results?.groups ?? [];
  const totalCount = groups.reduce((sum, group) => sum + group.totalCount, 0);
  const isComplete = results?.isComplete ?? false;
  useAnnouncement(isComplete ? searchStrings.resultCount(totalCount) : null);

  const listRef = useRef<SectionList<SearchRecord, Section>>(null);
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [results?.query]);

  // The last group pushes no other out of view, so it is never collapsed.
  const sections = groups.map((group, index) => {
    const isExpanded = index === groups.length - 1 || expandedKinds.includes(group.kind);
    const data = isExpanded ? group.items : group.items.slice(0, COLLAPSED_ROW_COUNT);
    return { key: group.kind, group, data };
  });

  const emptyState = results?.isComplete ? (
    <EmptyState
      icon="search-outline"
      title={searchStrings.noResults(results.query)}
      message={searchStrings.noResultsHint}
      action={{ label: searchStrings.browse, onPress: onBrowse }}
    />
  ) : (
    <ResultsSkeleton />
  );

  function renderFooter() {
    if (!hasArtworkIndex) return <ArtworkIndexFallback shape="grid" />;
    return !isComplete && groups.length > 0 ? <ResultsSkeleton /> : undefined;
  }

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item }) => <SearchResultRow result={item} onOpen={onOpenResult} />}
      renderSectionHeader={({ section: { group } }) => (
        <SectionHeader title={searchStrings.groups[group.kind]}>
          {isComplete && (
            <Text variant="small" tone="secondaryText">
              {searchStrings.count(group.totalCount)}
            </Text>
          )}
        </SectionHeader>
      )}
      renderSectionFooter={({ section: { group, data } }) => (
        <GroupFooter
          group={group}
          shownCount={data.length}
          onExpand={() => setExpandedKinds([...expandedKinds, group.kind])}
        />
      )}
      ListEmptyComponent={hasArtworkIndex ? emptyState : undefined}
      ListFooterComponent={renderFooter()}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useScreenContentStyle()}
    />
  );
}

type FooterProps = { group: SearchGroup; shownCount: number; onExpand(): void };

function GroupFooter({ group, shownCount, onExpand }: FooterProps) {
  if (shownCount < group.items.length) {
    const label = searchStrings.showMore(searchStrings.groups[group.kind]);
    return <Button label={label} variant="plain" onPress={onExpand} />;
  }
  if (shownCount === group.totalCount) return null;
  return (
    <Text variant="small" tone="secondaryText" isCentered>
      {searchStrings.truncated(shownCount, group.totalCount)}
    </Text>
  );
}
