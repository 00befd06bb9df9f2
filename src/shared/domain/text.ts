// Letters whose stroke or ligature Unicode does not decompose, and the keyboard's curly apostrophe.
const REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** Removes case, accents and extra spaces, so that two spellings of one name are equal. */
export function normalizeName(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036føłđıßæœ’]/g, character => REPLACEMENTS[character] ?? '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Also removes the punctuation that a query often omits. Apply it to the query and to the text. */
export function normalizeSearchText(text: string): string {
  return normalizeName(text).replace(/['#-]/g, '');
}

/** Returns a test for normalized text that holds every word of `query`, in any order. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = normalizeSearchText(query).split(' ');
  return searchText => words.every(word => searchText.includes(word));
}

/** "1 line", "2 lines". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Puts a multi-line address on one line. */
export function formatAddressLine(address: string): string {
  return address.trim().replace(/,?\s*\n\s*/g, ', ');
}
