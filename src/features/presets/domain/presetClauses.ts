import type { TermsClause } from '../../../shared/domain/entities/clause';
import type { Preset } from '../../../shared/domain/entities/preset';

/** The preset's clauses in library order. A deleted clause is not in `liveClauses`. */
export function listPresetClauses(
  { clauseIds }: Pick<Preset, 'clauseIds'>,
  liveClauses: readonly TermsClause[],
): TermsClause[] {
  return liveClauses.filter(clause => clauseIds.includes(clause.id));
}
