import { data as currencies } from 'currency-codes';
import type { ReactElement } from 'react';
import { SelectField } from '../../../shared/ui';

// ISO 4217 also lists funds, and under an X metals, accounting units and test codes.
const FUND_CODES = ['BOV', 'CHE', 'CHW', 'CLF', 'COU', 'MXV', 'USN', 'UYI', 'UYW'];
const CIRCULATING_X_CODES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

function isCirculating(code: string): boolean {
  return code.startsWith('X') ? CIRCULATING_X_CODES.includes(code) : !FUND_CODES.includes(code);
}

const OPTIONS = currencies
  .filter(({ code }) => isCirculating(code))
  .map(({ code, currency }) => ({ value: code, label: `${code} · ${currency}` }));

interface CurrencyFieldProps {
  value: string;
  onChange: (currency: string) => void;
  error?: string;
}

export function CurrencyField(props: CurrencyFieldProps): ReactElement {
  return <SelectField {...props} label="Currency" options={OPTIONS} placeholder={props.value} />;
}
