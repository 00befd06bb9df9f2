import { formatCompactMoney } from '../../../shared/domain/money';
import { formatCount } from '../../../shared/domain/text';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import {
  useBusiness,
  useDocumentList,
  useLiveRecords,
  useRates,
} from '../../../shared/infrastructure/query/storeQueries';

type SettingsSummaries = Record<'business' | 'rates' | 'customers' | 'deleted', string | undefined>;

/** The line under each Settings row; `undefined` until its records are read. */
export function useSettingsSummaries(): SettingsSummaries {
  const { locale } = useDependencies();
  const { data: business } = useBusiness();
  const { data: rates } = useRates();
  const { data: customers } = useLiveRecords('customers');
  const { data: items } = useDocumentList();
  const deletedCount = items?.filter(item => item.deleted).length;

  return {
    business: business && `${business.name || 'Add your name and logo'} · ${business.currency}`,
    rates:
      business &&
      rates &&
      `Labor ${formatCompactMoney(rates.laborPerHour, business.currency, locale)}/h · Paint ${formatCompactMoney(rates.paintPerGallon, business.currency, locale)}/gal`,
    customers:
      customers && formatCount(customers.filter(customer => !customer.archived).length, 'customer'),
    deleted: deletedCount ? formatCount(deletedCount, 'document') : items && 'Nothing here',
  };
}
