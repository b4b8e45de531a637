import type { Query } from 'minisearch';

import { isStopWord, listTranspositions, splitTerms, toAccessionTerm } from './search-terms';

export const NAME_FIELDS = ['title', 'artist'];
export const DESCRIPTION_FIELDS = ['details', 'body'];
export const ACCESSION_FIELD = 'accessionNumber';

const TEXT_FIELDS = [...NAME_FIELDS, ...DESCRIPTION_FIELDS];
// The boosts are far apart, so that the field outweighs the rarity of the term.
const FIELD_BOOSTS = { artist: 200, title: 100, details: 4, body: 1 };
const EXACT_ACCESSION_BOOST = 1_000_000;

const MAX_TERM_COUNT = 8;
// A shorter prefix would match nearly every description.
const MIN_DESCRIPTION_PREFIX_LENGTH = 3;
const MIN_TYPO_TERM_LENGTH = 4;
const DIGIT_PATTERN = /\d/;

export type MatchMode = 'prefix' | 'typo';

/** Matches documents that have all of `terms`, or `text` as their accession number. */
export function buildQuery(text: string, terms: string[], mode: MatchMode): Query {
  const textQuery: Query = {
    combineWith: 'AND',
    boost: FIELD_BOOSTS,
    queries: terms.map(mode === 'typo' ? buildTypoQuery : buildPrefixQuery),
  };
  if (!DIGIT_PATTERN.test(text)) return textQuery;
  return { combineWith: 'OR', queries: [textQuery, buildAccessionQuery(text)] };
}

/** Keeps stop words only if `text` has nothing else, as when "an" is the start of "angel". */
export function selectTerms(text: string): string[] {
  const terms = [...new Set(splitTerms(text))];
  const keywords = terms.filter((term) => !isStopWord(term));
  return (keywords.length > 0 ? keywords : terms).slice(0, MAX_TERM_COUNT);
}

function buildPrefixQuery(term: string): Query {
  if (term.length >= MIN_DESCRIPTION_PREFIX_LENGTH) {
    return { queries: [term], fields: TEXT_FIELDS, prefix: true };
  }
  return {
    combineWith: 'OR',
    queries: [
      { queries: [term], fields: NAME_FIELDS, prefix: true },
      { queries: [term], fields: DESCRIPTION_FIELDS },
    ],
  };
}

function buildTypoQuery(term: string): Query {
  if (term.length < MIN_TYPO_TERM_LENGTH || DIGIT_PATTERN.test(term)) return buildPrefixQuery(term);
  return {
    combineWith: 'OR',
    fields: TEXT_FIELDS,
    // MiniSearch counts a transposition as two edits, so those variants are listed.
    queries: [{ queries: [term], prefix: true, fuzzy: 1 }, ...listTranspositions(term)],
  };
}

function buildAccessionQuery(text: string): Query {
  return {
    queries: [toAccessionTerm(text)],
    fields: [ACCESSION_FIELD],
    prefix: true,
    boost: { [ACCESSION_FIELD]: EXACT_ACCESSION_BOOST },
    // A partial number ranks like body text, because "1924" is more likely to be a year.
    weights: { prefix: 1 / EXACT_ACCESSION_BOOST, fuzzy: 0 },
  };
}
