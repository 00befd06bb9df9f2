import { z } from 'zod';
import { formatDecimalInput } from '../../../shared/domain/decimal';
import type { Rates } from '../../../shared/domain/entities/rates';
import { createDecimalField, createUnitPriceField } from '../../../shared/domain/formFields';

type RateName = 'laborPerHour' | 'prepPerHour' | 'paintPerGallon' | 'sqftPerGallon';

export type RateFields = Pick<Rates, RateName>;

type RatesFormValues = Record<RateName, string>;

export function createRatesFormSchema(locale: string): z.ZodType<RateFields, RatesFormValues> {
  return z.object({
    laborPerHour: createUnitPriceField(locale),
    prepPerHour: createUnitPriceField(locale),
    paintPerGallon: createUnitPriceField(locale),
    sqftPerGallon: createDecimalField(locale, {
      max: 10_000,
      maxDecimals: 2,
      isZeroAllowed: false,
    }),
  });
}

export function toRatesFormValues(rates: Rates, locale: string): RatesFormValues {
  return {
    laborPerHour: formatDecimalInput(rates.laborPerHour, locale),
    prepPerHour: formatDecimalInput(rates.prepPerHour, locale),
    paintPerGallon: formatDecimalInput(rates.paintPerGallon, locale),
    sqftPerGallon: formatDecimalInput(rates.sqftPerGallon, locale),
  };
}
