// Letters whose stroke or ligature Unicode does not decompose.
const SEARCH_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/**
 * Removes case, accents, extra spaces, and the punctuation that people leave out of a name or a
 * number. Apply it to both the query and the searched text.
 */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036føłđıßæœ'’#-]/g, character => SEARCH_REPLACEMENTS[character] ?? '')
    .replace(/\s+/g, ' ')
    .trim();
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
