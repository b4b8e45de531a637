import {
  addSearchEntry,
  deleteSearchEntries,
  EMPTY_SEARCH_HISTORY,
  MAX_HISTORY_DELETION_COUNT,
  type SearchHistory,
} from './search-history';

const NOW = new Date('2027-01-11T11:00:00.000Z');

function buildHistory(queries: string[]): SearchHistory {
  return queries.reduce(
    (history, query) => addSearchEntry(history, query, NOW),
    EMPTY_SEARCH_HISTORY,
  );
}

test('moves a duplicate to the front, ignoring case and spacing', () => {
  const { entries } = buildHistory(['red sails', 'ink', ' Red  Sails ']);

  expect(entries.map(({ query }) => query)).toEqual(['Red Sails', 'ink']);
});

test('ignores a blank query', () => {
  expect(buildHistory(['  ']).entries).toEqual([]);
});

test('records the time of a deletion', () => {
  expect(deleteSearchEntries(buildHistory(['ink']), ['ink'], NOW)).toEqual({
    entries: [],
    deletions: [{ query: 'ink', deletedAt: NOW.toISOString() }],
  });
});

test('drops the deletion of a query that is searched again', () => {
  const history = deleteSearchEntries(buildHistory(['ink']), ['ink'], NOW);

  expect(addSearchEntry(history, 'Ink', NOW).deletions).toEqual([]);
});

test('evicts the oldest deletion beyond the limit', () => {
  const queries = Array.from(
    { length: MAX_HISTORY_DELETION_COUNT },
    (_, index) => `query ${index}`,
  );
  const history = deleteSearchEntries(EMPTY_SEARCH_HISTORY, ['oldest'], NOW);

  const { deletions } = deleteSearchEntries(history, queries, NOW);

  expect(deletions.map(({ query }) => query)).toEqual(queries);
});
