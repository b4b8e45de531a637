import * as z from 'zod';

export const MAX_QUERY_LENGTH = 100;
const MAX_HISTORY_ENTRY_COUNT = 20;
export const MAX_HISTORY_DELETION_COUNT = 100;

export const searchHistorySchema = z.object({
  /** Newest first. */
  entries: z.array(z.object({ query: z.string(), createdAt: z.iso.datetime() })),
  /** Tombstones, newest first. They stop a sync from restoring a deleted entry. */
  deletions: z.array(z.object({ query: z.string(), deletedAt: z.iso.datetime() })),
});

export type SearchHistory = z.infer<typeof searchHistorySchema>;

export const EMPTY_SEARCH_HISTORY: SearchHistory = { entries: [], deletions: [] };

export function normalizeQuery(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Two queries with the same key are duplicates. */
function getQueryKey(query: string): string {
  return normalizeQuery(query).toLowerCase();
}

export function addSearchEntry(history: SearchHistory, text: string, now: Date): SearchHistory {
  const query = normalizeQuery(text);
  if (!query) return history;
  const entry = { query, createdAt: now.toISOString() };
  return {
    entries: [entry, ...omitQueries(history.entries, [query])].slice(0, MAX_HISTORY_ENTRY_COUNT),
    deletions: omitQueries(history.deletions, [query]),
  };
}

export function deleteSearchEntries(
  history: SearchHistory,
  queries: string[],
  now: Date,
): SearchHistory {
  const deletions = [
    ...queries.map((query) => ({ query, deletedAt: now.toISOString() })),
    ...omitQueries(history.deletions, queries),
  ];
  return {
    entries: omitQueries(history.entries, queries),
    deletions: deletions.slice(0, MAX_HISTORY_DELETION_COUNT),
  };
}

function omitQueries<Item extends { query: string }>(items: Item[], queries: string[]): Item[] {
  const omittedKeys = new Set(queries.map(getQueryKey));
  return items.filter(({ query }) => !omittedKeys.has(getQueryKey(query)));
}
