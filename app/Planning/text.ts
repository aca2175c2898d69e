/** Text as it is stored. SQLite ends a string at NUL and cannot hold half a surrogate pair. */
export const cleanText = (text: string): string =>
  text
    .replaceAll('\0', '')
    .replace(/[\ud800-\udfff]/gu, '\ufffd')
    .normalize('NFC')
    .trim();

export const fitsCodePoints = (text: string, max: number): boolean =>
  text.length <= max || (text.length <= max * 2 && Array.from(text).length <= max);

/** The same for texts that differ only in case. The round trip also joins ß, ẞ and SS. */
export const foldCase = (text: string): string =>
  text.toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ').normalize('NFC');

// Unicode does not split these into a letter and a mark.
const PLAIN_LETTERS: Record<string, string> = { đ: 'd', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe' };

/** Drops case, width and Latin accents. Marks in other scripts change the word, so they stay. */
export const foldForSearch = (text: string): string =>
  foldCase(text.normalize('NFKC'))
    .normalize('NFD')
    .replace(/[đłøæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC');

/** No line ends inside it. */
export const unbroken = (text: string): string => text.replaceAll(' ', '\u00a0');
