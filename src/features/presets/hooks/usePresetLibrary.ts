import { useMemo } from 'react';
import type { TermsClause } from '../../../shared/domain/entities/clause';
import type { Preset } from '../../../shared/domain/entities/preset';
import type { Rates } from '../../../shared/domain/entities/rates';
import {
  useBusiness,
  useLiveRecords,
  useRates,
} from '../../../shared/infrastructure/query/storeQueries';
import type { QueryState } from '../../../shared/ui';
import { sortPresets } from '../domain/categories';

export interface PresetLibrary {
  /** In display order. */
  presets: Preset[];
  clauses: TermsClause[];
  rates: Rates;
  /** The business's currency. */
  currency: string;
}

/** The live presets with all that pricing them needs. */
export function usePresetLibrary(): QueryState<PresetLibrary> {
  const queries = [
    useLiveRecords('presets'),
    useLiveRecords('clauses'),
    useRates(),
    useBusiness(),
  ] as const;
  const [{ data: presets }, { data: clauses }, { data: rates }, { data: business }] = queries;
  const data = useMemo(
    () =>
      presets && clauses && rates && business
        ? { presets: sortPresets(presets), clauses, rates, currency: business.currency }
        : undefined,
    [presets, clauses, rates, business],
  );
  return {
    data,
    error: queries.find(query => query.error)?.error ?? null,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
