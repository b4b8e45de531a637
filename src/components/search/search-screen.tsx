import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/navigation/screen';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { usePrepareSearch, useSearchHistory } from '@/hooks/use-search';
import { searchStrings } from '@/i18n/search';
import { MAX_QUERY_LENGTH, normalizeQuery } from '@/lib/search/search-history';
import { spacing } from '@/theme/metrics';

import { CollectionBrowser } from './collection-browser';
import { RecentSearches } from './recent-searches';
import { SearchResultList } from './search-result-list';

/** With `initialExhibitionId`, it opens on that exhibition's works, without the keyboard. */
export function SearchScreen({ initialExhibitionId }: { initialExhibitionId?: string }) {
  const [text, setText] = useState('');
  const { addQuery } = useSearchHistory();
  const query = normalizeQuery(text);
  const isBrowsing = initialExhibitionId !== undefined;
  usePrepareSearch();

  function submitQuery(submittedQuery: string): void {
    setText(submittedQuery);
    addQuery(submittedQuery);
    Keyboard.dismiss();
  }

  return (
    <Screen title={searchStrings.title}>
      <View style={styles.field}>
        <TextField
          variant="pill"
          role="searchbox"
          label={searchStrings.fieldLabel}
          placeholder={searchStrings.placeholder}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => submitQuery(query)}
          autoFocus={!isBrowsing}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_QUERY_LENGTH}
          returnKeyType="search"
          leading={<Icon name="search" size={20} tone="accent" />}
          trailing={
            text !== '' && (
              <IconButton
                icon="close-circle"
                tone="secondaryText"
                label={searchStrings.clearField}
                onPress={() => setText('')}
              />
            )
          }
        />
      </View>
      {query === '' ? (
        <CollectionBrowser initialExhibitionId={initialExhibitionId}>
          {!isBrowsing && <RecentSearches onSelect={submitQuery} />}
        </CollectionBrowser>
      ) : (
        <SearchResultList
          query={query}
          onOpenResult={() => submitQuery(query)}
          onBrowse={() => setText('')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
