import MiniSearch, { type SearchResult } from 'minisearch';

import {
  ACCESSION_FIELD,
  buildQuery,
  DESCRIPTION_FIELDS,
  type MatchMode,
  NAME_FIELDS,
  selectTerms,
} from './search-query';
import { isStopWord, splitTerms, toAccessionTerm } from './search-terms';
import { TimeSlicer } from './time-slicer';

export const MAX_RESULT_COUNT = 200;
// A MiniSearch query cannot be interrupted, so the shard size bounds the longest task.
const MAX_SHARD_SIZE = 1000;

export type SearchDocument = {
  title: string;
  artist?: string;
  details?: string;
  body: string;
  accessionNumber?: string | null;
};

export type SearchMatches<Item> = {
  /** Best first, and at most `MAX_RESULT_COUNT`. */
  items: Item[];
  totalCount: number;
  /** Whether the best item matched by title, artist or accession number. */
  hasNameMatch: boolean;
};

export type SearchOptions<Item> = {
  mode: MatchMode;
  isVisible?(item: Item): boolean;
  /** Aborting ends the search early, with incomplete matches. */
  signal?: AbortSignal;
};

/** `id` is the index of the document's item. */
type Shard = MiniSearch<SearchDocument & { id: number }>;

/** A full-text index that is built and searched without blocking the event loop. */
export class SearchIndex<Item> {
  private constructor(
    private readonly items: readonly Item[],
    private readonly shards: Shard[],
    private readonly termCounts: Map<string, number>,
  ) {}

  static async build<Item>(
    items: readonly Item[],
    toDocument: (item: Item) => SearchDocument,
  ): Promise<SearchIndex<Item>> {
    const termCounts = new Map<string, number>();
    const shardCount = Math.ceil(items.length / MAX_SHARD_SIZE);
    const shards = Array.from({ length: shardCount }, () => createShard(termCounts));
    const slicer = new TimeSlicer();
    for (const [id, item] of items.entries()) {
      // Round robin gives the shards similar term frequencies, which makes their scores comparable.
      shards[id % shards.length]?.add({ ...toDocument(item), id });
      if (slicer.isSliceExpired) await slicer.yieldToEventLoop();
    }
    return new SearchIndex(items, shards, termCounts);
  }

  async search(text: string, options: SearchOptions<Item>): Promise<SearchMatches<Item>> {
    const { mode, isVisible = () => true, signal } = options;
    const searchShard = this.createShardSearch(text, mode);
    const slicer = new TimeSlicer();
    let bestResults: SearchResult[] = [];
    let totalCount = 0;

    for (const shard of this.shards) {
      if (slicer.isSliceExpired) await slicer.yieldToEventLoop();
      if (signal?.aborted) break;
      const results = searchShard(shard).filter((result) => isVisible(this.getItem(result)));
      totalCount += results.length;
      bestResults = [...bestResults, ...results.slice(0, MAX_RESULT_COUNT)]
        .sort((left, right) => right.score - left.score)
        .slice(0, MAX_RESULT_COUNT);
    }

    const matchedFields = Object.values(bestResults[0]?.match ?? {}).flat();
    return {
      items: bestResults.map((result) => this.getItem(result)),
      totalCount,
      hasNameMatch: matchedFields.some((field) => !DESCRIPTION_FIELDS.includes(field)),
    };
  }

  /**
   * MiniSearch scores every match of every term before it intersects them. Searching for the
   * rarest term first spares it the thousands of documents that only have "oil" or "untitled".
   */
  private createShardSearch(text: string, mode: MatchMode): (shard: Shard) => SearchResult[] {
    const terms = selectTerms(text);
    const query = buildQuery(text, terms, mode);
    if (terms.length <= 1) return (shard) => shard.search(query);

    // A term without a count is unfinished or mistyped, and may match any number of documents.
    const getCount = (term: string) => this.termCounts.get(term) ?? Infinity;
    const rarestTerm = terms.reduce((rarest, term) =>
      getCount(term) < getCount(rarest) ? term : rarest,
    );
    const candidateQuery = buildQuery(text, [rarestTerm], mode);
    return (shard) => {
      const candidateIds = new Set(shard.search(candidateQuery).map(({ id }) => id));
      if (candidateIds.size === 0) return [];
      return shard.search(query, { boostDocument: (id) => (candidateIds.has(id) ? 1 : 0) });
    };
  }

  private getItem({ id }: SearchResult): Item {
    const item = this.items[id];
    if (item === undefined) throw new RangeError(`Search result id ${id} has no item.`);
    return item;
  }
}

/** The shard adds each term that it indexes to `termCounts`. */
function createShard(termCounts: Map<string, number>): Shard {
  return new MiniSearch({
    fields: [...NAME_FIELDS, ...DESCRIPTION_FIELDS, ACCESSION_FIELD],
    tokenize: (text, field) =>
      field === ACCESSION_FIELD ? [toAccessionTerm(text)] : splitTerms(text),
    processTerm(term, field = '') {
      if (isStopWord(term) && DESCRIPTION_FIELDS.includes(field)) return null;
      termCounts.set(term, (termCounts.get(term) ?? 0) + 1);
      return term;
    },
    // `buildQuery` has already split the query into terms.
    searchOptions: { tokenize: (term) => [term], processTerm: (term) => term },
  });
}
