/** Letters that Unicode normalization does not split into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};

function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/\p{L}/gu, (letter) => BASE_LETTERS[letter] ?? letter);
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** `text` without case, accents, spaces or punctuation. */
export function getSearchKey(text: string): string {
  return splitWords(text).join('');
}

interface MemberNameFields {
  displayName: string;
  sortName: string;
  /** Every prefix of the name's search key, starting from each of its words. */
  searchPrefixes: string[];
}

/** The fields of a membership that depend on the member's name. */
export function getMemberNameFields(displayName: string): MemberNameFields {
  const words = splitWords(displayName);
  const prefixes = words.flatMap((_word, wordIndex) => {
    const characters = [...words.slice(wordIndex).join('')];
    return characters.map((_character, index) => characters.slice(0, index + 1).join(''));
  });
  return { displayName, sortName: words.join(''), searchPrefixes: [...new Set(prefixes)] };
}
