import { createId } from '../../../shared/domain/createId';
import type { TermsSnapshot } from '../../../shared/domain/entities/clause';
import type { LineItem } from '../../../shared/domain/entities/lineItem';
import type { SectionMeasurement } from '../../../shared/domain/entities/measurement';
import {
  getUnitPrice,
  type Preset,
  type PresetItem,
  type RateSource,
} from '../../../shared/domain/entities/preset';
import type { Rates } from '../../../shared/domain/entities/rates';
import { formatLineTitle, type LineGroup } from '../../../shared/domain/lineItems';
import { createPreset, KIND_DEFAULTS } from './createPreset';

/** A line priced at today's rate for its kind follows that rate. Any other keeps its price. */
function findRateSource(line: LineItem, rates: Rates): RateSource {
  const { unit, rateSource } = KIND_DEFAULTS[line.kind];
  const isAtRate =
    line.unit === unit && line.unitPrice === getUnitPrice({ rateSource, fixedPrice: null }, rates);
  return isAtRate ? rateSource : 'fixed';
}

function createItemFromLine(
  line: LineItem,
  measurement: SectionMeasurement | null,
  rates: Rates,
): PresetItem {
  const measuredItem = measurement?.items.find(item => item.id === line.measuredItemId);
  const quantityRule = line.isQuantityManual ? null : (measuredItem?.quantityRule ?? null);
  const rateSource = findRateSource(line, rates);
  return {
    id: createId(),
    kind: line.kind,
    description: quantityRule ? line.description : formatLineTitle(line),
    quantity: line.quantity,
    unit: line.unit,
    taxable: line.taxable,
    quantityRule,
    surface: measuredItem?.surface ?? null,
    rateSource,
    fixedPrice: rateSource === 'fixed' ? line.unitPrice : null,
  };
}

export function suggestPresetName({ section }: LineGroup): Pick<Preset, 'name' | 'category'> {
  return { name: section?.name ?? '', category: section?.measurement?.category ?? 'generalLabor' };
}

/** The section's measurements become the preset's defaults, so the preset gives the same lines. */
export function createPresetFromLines(
  { section, lineItems }: LineGroup,
  terms: readonly TermsSnapshot[],
  rates: Rates,
): Preset {
  const measurement = section?.measurement ?? null;
  return {
    ...createPreset(),
    ...(measurement && {
      defaultInput: measurement.input,
      workUnitLabel: measurement.workUnitLabel,
    }),
    ...suggestPresetName({ section, lineItems }),
    items: lineItems.map(line => createItemFromLine(line, measurement, rates)),
    clauseIds: terms.flatMap(term => term.clauseId ?? []),
  };
}
