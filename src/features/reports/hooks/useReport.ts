import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { queryKeys } from '../../../shared/infrastructure/query/queryKeys';
import { loadLedger } from '../application/loadLedger';
import { createReport, type Ledger, type Report } from '../domain/report';
import type { ReportPeriod } from '../domain/reportPeriod';

/** Loads the ledger once, so that another `period` shows without a loading state. */
export function useReport(period: ReportPeriod): UseQueryResult<Report> {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: queryKeys.documentView('ledger'),
    queryFn: () => loadLedger(dependencies),
    select: useCallback((ledger: Ledger) => createReport(ledger, period), [period]),
  });
}
