import { z } from 'zod';
import { formatDecimalInput } from '../../../shared/domain/decimal';
import { LINE_KINDS, UNITS, type Unit } from '../../../shared/domain/entities/lineItem';
import {
  isCountBasis,
  QUANTITY_BASES,
  SURFACES,
  type QuantityBasis,
} from '../../../shared/domain/entities/measurement';
import {
  RATE_SOURCES,
  type PresetItem,
  type RateSource,
} from '../../../shared/domain/entities/preset';
import {
  createQuantityField,
  createUnitPriceField,
  textField,
} from '../../../shared/domain/formFields';

const itemValuesSchema = z.object({
  kind: z.enum(LINE_KINDS),
  description: z.string(),
  unit: z.enum(UNITS),
  basis: z.enum([...QUANTITY_BASES, 'fixed']),
  quantity: z.string(),
  rate: z.string(),
  isPerCoat: z.boolean(),
  rateSource: z.enum(RATE_SOURCES),
  fixedPrice: z.string(),
  surface: z.enum([...SURFACES, 'always']),
  taxable: z.boolean(),
});

export type PresetItemValues = z.infer<typeof itemValuesSchema>;

const descriptionField = textField.min(1, 'Describe the work or the material.');

/** An hourly rate prices only hours, and the price of paint only gallons. */
export function listRateSources(unit: Unit): RateSource[] {
  if (unit === 'hour') {
    return ['labor', 'prep', 'fixed'];
  }
  return unit === 'gallon' ? ['paint', 'fixed'] : ['fixed'];
}

/** Whether an empty rate stands for the coverage in Rates. */
export function canUseCoverage(basis: QuantityBasis, unit: Unit): boolean {
  return unit === 'gallon' && !isCountBasis(basis) && basis !== 'perimeter';
}

/** The rate text after a change of unit or basis, which gives the old rate another meaning. */
export function getInitialRate(unit: Unit): string {
  return unit === 'hour' || unit === 'gallon' ? '' : '1';
}

export function toPresetItemValues(item: PresetItem, locale: string): PresetItemValues {
  const { kind, description, unit, rateSource, taxable, quantityRule: rule, fixedPrice } = item;
  return {
    kind,
    description,
    unit,
    rateSource,
    taxable,
    basis: rule?.basis ?? 'fixed',
    quantity: formatDecimalInput(item.quantity, locale),
    rate: rule?.rate ? formatDecimalInput(rule.rate, locale) : '',
    isPerCoat: rule?.isPerCoat ?? false,
    fixedPrice: fixedPrice === null ? '' : formatDecimalInput(fixedPrice, locale),
    surface: item.surface ?? 'always',
  };
}

/** Reads only the fields that the chosen basis and rate source show. */
export function createPresetItemSchema(
  item: PresetItem,
  locale: string,
): z.ZodType<PresetItem, PresetItemValues> {
  const quantityField = createQuantityField(locale);
  const priceField = createUnitPriceField(locale);

  return itemValuesSchema.transform((values, context) => {
    function readField<Value>(
      field: z.ZodType<Value, string>,
      name: 'description' | 'quantity' | 'rate' | 'fixedPrice',
    ): Value {
      const result = field.safeParse(values[name]);
      for (const { message } of result.error?.issues ?? []) {
        context.addIssue({ code: 'custom', message, path: [name] });
      }
      return result.success ? result.data : z.NEVER;
    }

    const { kind, unit, basis, isPerCoat, rateSource, surface, taxable } = values;
    const isCoverageUsed = basis !== 'fixed' && canUseCoverage(basis, unit) && !values.rate.trim();
    return {
      id: item.id,
      kind,
      description: readField(descriptionField, 'description'),
      quantity: basis === 'fixed' ? readField(quantityField, 'quantity') : item.quantity,
      unit,
      quantityRule:
        basis === 'fixed'
          ? null
          : { basis, isPerCoat, rate: isCoverageUsed ? null : readField(quantityField, 'rate') },
      rateSource,
      fixedPrice: rateSource === 'fixed' ? readField(priceField, 'fixedPrice') : null,
      surface: surface === 'always' ? null : surface,
      taxable,
    };
  });
}
