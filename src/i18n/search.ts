const formatNumber = (count: number) => count.toLocaleString('en-GB');

export const searchStrings = {
  title: 'Search',
  fieldLabel: 'Search the museum',
  placeholder: 'Artworks, artists, events…',
  clearField: 'Clear text',
  recentHeading: 'Recent searches',
  clearHistory: 'Clear',
  searchAgain: (query: string) => `Search for ${query}`,
  deleteEntry: (query: string) => `Delete ${query}`,
  groups: {
    artwork: 'Artworks',
    exhibition: 'Exhibitions',
    event: 'Events',
    outlet: 'Dine & Shop',
    tour: 'Tours',
  },
  count: formatNumber,
  resultCount: (count: number) => (count === 1 ? '1 result' : `${formatNumber(count)} results`),
  showMore: (groupTitle: string) => `Show more in ${groupTitle}`,
  truncated: (shownCount: number, totalCount: number) =>
    `These are the best ${shownCount} of ${formatNumber(totalCount)}. Add a word to narrow them down.`,
  noResults: (query: string) => `No results for '${query}'`,
  noResultsHint: 'Try a title, an artist or an accession number.',
  browse: 'Browse the collection',
  collection: {
    heading: 'The collection',
    workCount: (count: number) => (count === 1 ? '1 work' : `${formatNumber(count)} works`),
    filterLabel: 'Exhibition',
    allFilter: 'All',
    empty: { title: 'No artworks yet', message: 'Works appear here as the museum adds them.' },
    emptyFilter: {
      title: 'No works to show yet',
      message: 'This exhibition’s works aren’t in the app yet.',
    },
  },
};
