// Decomposition can lengthen text 18-fold, and the result must fit a B-tree entry and a cursor.
const MAX_CODE_POINT_COUNT = 500;

/**
 * Folds case, Latin accents and whitespace. Devanagari vowel signs are combining marks too, but they
 * distinguish names, so only U+0300–U+036F, the nukta and zero-width joiners are removed.
 */
export function normalizeSearchText(text: string): string {
  const foldedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\u093c|\u200c|\u200d/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .replace(/\s+/g, ' ');
  return [...foldedText].slice(0, MAX_CODE_POINT_COUNT).join('').trim();
}

/** Returns a LIKE pattern that finds `search` anywhere in a `normalizeSearchText` column. */
export function toContainsPattern(search: string): string {
  return `%${normalizeSearchText(search).replace(/[\\%_]/g, '\\$&')}%`;
}
