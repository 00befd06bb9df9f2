export const FREE_DOCUMENT_LIMIT = 5;

export function isAtFreeLimit(liveDocumentCount: number): boolean {
  return liveDocumentCount >= FREE_DOCUMENT_LIMIT;
}
