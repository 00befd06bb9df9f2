export const FREE_DOCUMENT_LIMIT = 5;

/** The one rule behind new, duplicate, convert and undelete. Restore never applies it. */
export function canAddDocument(liveDocumentCount: number, isPro: boolean): boolean {
  return isPro || liveDocumentCount < FREE_DOCUMENT_LIMIT;
}
