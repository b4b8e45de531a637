/** Counts code points, as the server does. `text.length` would count an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}
