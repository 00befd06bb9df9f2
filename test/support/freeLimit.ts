import type { Document } from '../../src/shared/domain/entities/document';
import { buildQuote } from './builders';

/** Q-0001 to Q-0005, all accepted. */
export const FIVE_QUOTES: Document[] = [1, 2, 3, 4, 5].map(counter =>
  buildQuote({ id: `quote-${counter}`, number: `Q-000${counter}`, status: 'accepted' }),
);
