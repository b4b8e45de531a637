const NON_ASCII_PATTERN = /[^\x00-\x7f]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['‘’]/g;
// ASCII other than letters and digits, and the Latin-1, general and CJK punctuation blocks.
const SEPARATOR_PATTERN = /[^a-z0-9\u00c0-\u1fff\u2070-\u2fff\u3040-\uffff]+/;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

const STOP_WORDS = new Set('a an and at by for from in of on the to with'.split(' '));

/** A stop word occurs in most documents, so it costs the most time and selects the least. */
export function isStopWord(term: string): boolean {
  return STOP_WORDS.has(term);
}

/** Splits `text` into lower-case terms without accents. "O’Keeffe" is the one term "okeeffe". */
export function splitTerms(text: string): string[] {
  return foldText(text).split(SEPARATOR_PATTERN).filter(Boolean);
}

/** An accession number is one term, whatever its punctuation: "P.1-95" becomes "p.1.95". */
export function toAccessionTerm(text: string): string {
  return splitTerms(text).join('.');
}

/** Lists each variant of `term` in which two adjacent letters are swapped. */
export function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) =>
      term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}

/** Returns `text` in lower case, without accents and apostrophes. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase().replace(APOSTROPHE_PATTERN, '');
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => LETTER_FOLDS[letter] ?? letter);
}
