import { data as currencies } from 'currency-codes';
import type { ReactElement } from 'react';
import { SelectField } from '../../../shared/ui';

// ISO 4217 also lists metals, accounting units and test codes, under an X. Only these X codes are money.
const CIRCULATING_X_CODES = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

const OPTIONS = currencies
  .filter(({ code }) => !code.startsWith('X') || CIRCULATING_X_CODES.includes(code))
  .map(({ code, currency }) => ({ value: code, label: `${code} · ${currency}` }));

interface CurrencyFieldProps {
  value: string;
  onChange: (currency: string) => void;
  error?: string;
}

export function CurrencyField(props: CurrencyFieldProps): ReactElement {
  return <SelectField {...props} label="Currency" options={OPTIONS} placeholder={props.value} />;
}
