import { createId } from '../../../shared/domain/createId';
import type { MeasurementInput } from '../../../shared/domain/entities/measurement';
import { getUnitPrice, type Preset } from '../../../shared/domain/entities/preset';
import type { Rates } from '../../../shared/domain/entities/rates';
import { getMeasurement, measureSection, type SectionWithLines } from './measureSection';

interface SectionSource {
  preset: Preset;
  rates: Rates;
  /** Defaults to the preset's name. */
  name?: string;
}

type PartialInput = Partial<Omit<MeasurementInput, 'measurements'>> & {
  measurements?: Partial<MeasurementInput['measurements']>;
};

/** A section that holds the preset's items at today's rates, and no line yet. */
export function createEmptySection({ preset, rates, name }: SectionSource): SectionWithLines {
  const items = preset.items.map(({ rateSource, fixedPrice, ...item }) => ({
    ...item,
    id: createId(),
    unitPrice: getUnitPrice({ rateSource, fixedPrice }, rates),
    product: '',
    color: '',
    sheen: '',
    isQuantityManual: false,
  }));
  return {
    section: {
      id: createId(),
      name: name ?? preset.name,
      measurement: {
        input: preset.defaultInput,
        isMeasured: false,
        category: preset.category,
        workUnitLabel: preset.workUnitLabel,
        sqftPerGallon: rates.sqftPerGallon,
        items,
        insertedItemIds: [],
      },
    },
    lineItems: [],
  };
}

/** The preset's defaults supply whatever the input leaves out. */
export function createMeasuredSection(source: SectionSource & PartialInput): SectionWithLines {
  const defaults = source.preset.defaultInput;
  return measureSection(createEmptySection(source), {
    measurements: { ...defaults.measurements, ...source.measurements },
    basisOverrides: source.basisOverrides ?? defaults.basisOverrides,
    surfaces: source.surfaces ?? defaults.surfaces,
  });
}

/** The lines of a default measurement, with the preset's own quantities. */
export function createUnmeasuredSection(
  source: SectionSource & Pick<PartialInput, 'surfaces'>,
): SectionWithLines {
  const { section, lineItems } = createMeasuredSection(source);
  const measurement = getMeasurement(section);
  const ownQuantities = new Map<string | null, number>(
    measurement.items.map(item => [item.id, item.quantity]),
  );
  return {
    section: { ...section, measurement: { ...measurement, isMeasured: false } },
    lineItems: lineItems.map(line => ({
      ...line,
      quantity: ownQuantities.get(line.measuredItemId) ?? line.quantity,
    })),
  };
}
