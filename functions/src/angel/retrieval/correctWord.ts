/** Repairs the two slips that an edit distance between stems misses: swapped and doubled letters. */
export function correctWord(word: string, isKnown: (candidate: string) => boolean): string {
  const letters = [...word];
  const swaps = letters
    .slice(1)
    .map((letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2));
  const doublings = letters.map((letter, index) => word.slice(0, index) + letter + word.slice(index));
  return [word, ...swaps, word.replace(/(.)\1+/g, '$1'), ...doublings].find(isKnown) ?? word;
}
