import { formatNumber } from '../decimal';
import type { Section } from '../entities/document';
import type { MeasurementInput } from '../entities/measurement';
import { getCountNoun, getSizeWording, type LabelContext } from './labels';
import { formatLengths } from './lengths';
import { listRequiredInputs, type MeasuredWork } from './requiredInputs';

/** "14 × 12 × 8 ft", "1,500 sq ft of floor", "22 doors, 9 drawers", or an empty string. */
export function formatSize(
  work: MeasuredWork & LabelContext,
  { measurements, basisOverrides, surfaces }: MeasurementInput,
  locale: string,
): string {
  const { dimensions, counts, sizes } = listRequiredInputs(work, surfaces);
  const [mainBasis] = sizes;
  if (!mainBasis) {
    return counts
      .filter(count => count !== 'coatCount' && measurements[count] > 0)
      .map(count => `${measurements[count]} ${getCountNoun(count, measurements[count], work)}`)
      .join(', ');
  }
  const basis =
    mainBasis === 'buildingWallArea' && !basisOverrides.buildingWallArea ? 'floorArea' : mainBasis;
  const typedSize = basisOverrides[basis];
  if (typedSize) {
    return `${formatNumber(typedSize, locale)} ${getSizeWording(basis, work).phrase}`;
  }
  const lengths = dimensions.filter(key => key !== 'gableRiseFeet').map(key => measurements[key]);
  return formatLengths(lengths, locale);
}

/** Empty for a section that has not been measured. */
export function formatSectionSize({ measurement }: Section, locale: string): string {
  return measurement?.isMeasured ? formatSize(measurement, measurement.input, locale) : '';
}
