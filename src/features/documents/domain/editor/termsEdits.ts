import { z } from 'zod';
import type { TermsClause, TermsSnapshot } from '../../../../shared/domain/entities/clause';
import { textField } from '../../../../shared/domain/formFields';
import { insertElement } from './lineEdits';

export const termFieldsSchema = z.object({ title: z.string(), body: z.string() });

export type TermFields = z.infer<typeof termFieldsSchema>;

export const validTermSchema = z.object({
  title: textField.min(1, 'Enter a title.'),
  body: textField.min(1, 'Enter the wording.'),
});

/** Appends the clauses that `terms` lacks. A clause that is present keeps its own wording. */
export function addTerms(terms: TermsSnapshot[], addedTerms: TermsSnapshot[]): TermsSnapshot[] {
  const clauseIds = new Set(terms.map(term => term.clauseId));
  return [...terms, ...addedTerms.filter(term => !clauseIds.has(term.clauseId))];
}

/** Applies the clause picker's result. Terms that `library` does not hold are never removed. */
export function applyClauseSelection(
  terms: TermsSnapshot[],
  selectedClauses: TermsClause[],
  library: TermsClause[],
): TermsSnapshot[] {
  const deselectedIds = new Set<string | null>(library.map(clause => clause.id));
  selectedClauses.forEach(clause => deselectedIds.delete(clause.id));
  return addTerms(
    terms.filter(term => !deselectedIds.has(term.clauseId)),
    selectedClauses.map(({ id, title, body }) => ({ clauseId: id, title, body })),
  );
}

/** Updates the term at `index`, or appends a one-off term when `index` is `terms.length`. */
export function saveTerm(
  terms: TermsSnapshot[],
  index: number,
  fields: TermFields,
): TermsSnapshot[] {
  const term = { clauseId: terms[index]?.clauseId ?? null, ...fields };
  return [...terms.slice(0, index), term, ...terms.slice(index + 1)];
}

/** Undoes a removal. `term` replaces a copy of its clause that was added in the meantime. */
export function restoreTerm(
  terms: TermsSnapshot[],
  term: TermsSnapshot,
  index: number,
): TermsSnapshot[] {
  const otherTerms = terms.filter(({ clauseId }) => !clauseId || clauseId !== term.clauseId);
  return insertElement(otherTerms, index, term);
}
