export function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** The form in which two strings are compared when case, diacritics and repeated whitespace are insignificant. */
export function normalizeText(text: string): string {
  return removeDiacritics(text).toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Counts code points, as the contract's length limits do. */
export function countCharacters(text: string): number {
  return text.replace(/[\u{10000}-\u{10ffff}]/gu, '_').length;
}

export function includesEveryWord(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}

/** The stored form of optional input: trimmed, and null if it is blank. */
export function trimToNull(text: string | null | undefined): string | null {
  return text?.trim() || null;
}
