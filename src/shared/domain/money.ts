import Big from 'big.js';
import { data as currencies } from 'currency-codes';
import { UNIT_PRICE_DECIMALS } from './limits';
import { memoize } from './memoize';

const WHOLE_UNIT_CURRENCIES = new Set(
  currencies.filter(currency => currency.digits === 0).map(currency => currency.code),
);

const getMoneyFormatter = memoize(
  (locale: string, currency: string, minDecimals: number, maxDecimals: number) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
    }),
);

export function getCurrencyDecimals(currency: string): number {
  return WHOLE_UNIT_CURRENCIES.has(currency) ? 0 : 2;
}

export function roundMoney(amount: Big, currency: string): Big {
  return amount.round(getCurrencyDecimals(currency), Big.roundHalfUp);
}

/** All amounts must be in one currency. */
export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toNumber();
}

export function subtractAmount(minuend: number, subtrahend: number): number {
  return new Big(minuend).minus(subtrahend).toNumber();
}

/** Shows the currency's decimals, and any further ones that a unit price has. */
export function formatMoney(amount: number, currency: string, locale: string): string {
  const minDecimals = getCurrencyDecimals(currency);
  return getMoneyFormatter(locale, currency, minDecimals, UNIT_PRICE_DECIMALS).format(amount);
}

/** Rounds to whole units, for a price that is only a guide. */
export function formatWholeMoney(amount: number, currency: string, locale: string): string {
  return getMoneyFormatter(locale, currency, 0, 0).format(amount);
}

/** Exact, but without decimals on a whole amount: "$60", "$62.50". */
export function formatCompactMoney(amount: number, currency: string, locale: string): string {
  const format = Number.isInteger(amount) ? formatWholeMoney : formatMoney;
  return format(amount, currency, locale);
}

export function getCurrencySymbol(currency: string, locale: string): string {
  return formatWholeMoney(0, currency, locale).replace(/[\d\s]/g, '');
}
