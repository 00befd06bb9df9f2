import { useMemo } from 'react';
import type { DocumentListItem } from '../../../../shared/domain/documentStatus';
import { calculateTotals, type Totals } from '../../../../shared/domain/totals';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { findContentErrors, type ContentErrors } from '../../domain/contentRules';
import { parseNumberFields, type EditorValues } from '../../domain/editor/editorValues';

interface RunningTotals {
  totals: Totals;
  taxRate: number;
  contentErrors: ContentErrors;
}

/** Computes again only when a line, an amount or a date changes, never for a text field. */
export function useRunningTotals(
  { fields, lists }: EditorValues,
  savedItem: DocumentListItem | null,
): RunningTotals {
  const { locale } = useDependencies();
  const { lineItems } = lists;
  const { currency, taxRate, discount, discountType, depositRequested, depositType } = fields;
  const { issueDate, dueDate, validUntil } = fields;

  const pricing = useMemo(() => {
    const units = { currency, discountType, depositType };
    const numbers = parseNumberFields({ ...units, taxRate, discount, depositRequested }, locale);
    return { ...units, ...numbers, lineItems };
  }, [currency, taxRate, discount, discountType, depositRequested, depositType, lineItems, locale]);

  const totals = useMemo(() => calculateTotals(pricing), [pricing]);

  const contentErrors = useMemo(
    () =>
      findContentErrors({ ...pricing, issueDate, dueDate, validUntil }, savedItem, locale, totals),
    [pricing, issueDate, dueDate, validUntil, savedItem, locale, totals],
  );

  return { totals, taxRate: pricing.taxRate, contentErrors };
}
