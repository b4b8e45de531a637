import MiniSearch, { type SearchResult } from 'minisearch';

import {
  ACCESSION_FIELD,
  buildQuery,
  DESCRIPTION_FIELDS,
  type MatchMode,
  NAME_FIELDS,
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
  ) {}

  static async build<Item>(
    items: readonly Item[],
    toDocument: (item: Item) => SearchDocument,
  ): Promise<SearchIndex<Item>> {
    const shards = Array.from({ length: Math.ceil(items.length / MAX_SHARD_SIZE) }, createShard);
    const slicer = new TimeSlicer();
    for (const [id, item] of items.entries()) {
      // Round robin gives the shards similar term frequencies, which makes their scores comparable.
      shards[id % shards.length]?.add({ ...toDocument(item), id });
      if (slicer.isSliceExpired) await slicer.yieldToEventLoop();
    }
    return new SearchIndex(items, shards);
  }

  async search(text: string, options: SearchOptions<Item>): Promise<SearchMatches<Item>> {
    const { mode, isVisible = () => true, signal } = options;
    const query = buildQuery(text, mode);
    const filter = (result: SearchResult) => isVisible(this.getItem(result));
    const slicer = new TimeSlicer();
    let bestResults: SearchResult[] = [];
    let totalCount = 0;

    for (const shard of this.shards) {
      if (slicer.isSliceExpired) await slicer.yieldToEventLoop();
      if (signal?.aborted) break;
      const results = shard.search(query, { filter });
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

  private getItem({ id }: SearchResult): Item {
    const item = this.items[id];
    if (item === undefined) throw new RangeError(`Search result id ${id} has no item.`);
    return item;
  }
}

function createShard(): Shard {
  return new MiniSearch({
    fields: [...NAME_FIELDS, ...DESCRIPTION_FIELDS, ACCESSION_FIELD],
    tokenize: (text, field) =>
      field === ACCESSION_FIELD ? [toAccessionTerm(text)] : splitTerms(text),
    processTerm: (term, field = '') =>
      isStopWord(term) && DESCRIPTION_FIELDS.includes(field) ? null : term,
    // `buildQuery` has already split the query into terms.
    searchOptions: { tokenize: (term) => [term] },
  });
}
