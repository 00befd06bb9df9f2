import type { LineItem, Unit } from '../../../shared/domain/entities/lineItem';
import type { MeasurementInput } from '../../../shared/domain/entities/measurement';
import { MAX_QUANTITY } from '../../../shared/domain/limits';
import { sumAmounts } from '../../../shared/domain/money';
import { calculateSize } from './calculateQuantity';
import { getSizeWording, type LabelContext } from '../../../shared/domain/measurement/labels';
import {
  listRequiredInputs,
  type MeasuredWork,
} from '../../../shared/domain/measurement/requiredInputs';

export interface Figure {
  value: number;
  label: string;
}

function sumQuantities(lineItems: readonly LineItem[], unit: Unit): number {
  return sumAmounts(lineItems.filter(line => line.unit === unit).map(line => line.quantity));
}

/** The main area or length, if the work has one, then gallons and hours. */
export function summarizeMeasurement(
  work: MeasuredWork & LabelContext,
  input: MeasurementInput,
  lineItems: readonly LineItem[],
): Figure[] {
  const gallons = sumQuantities(lineItems, 'gallon');
  const hours = sumQuantities(lineItems, 'hour');
  return [
    ...listRequiredInputs(work, input.surfaces)
      .sizes.slice(0, 1)
      .map(basis => ({
        value: calculateSize(basis, input),
        label: getSizeWording(basis, work).phrase,
      })),
    { value: gallons, label: gallons === 1 ? 'gallon' : 'gallons' },
    { value: hours, label: hours === 1 ? 'hour' : 'hours' },
  ];
}

/** A message for the painter when valid measurements give lines that cannot be used. */
export function findMeasurementProblem(
  work: MeasuredWork,
  input: MeasurementInput,
  lineItems: readonly LineItem[],
): string | null {
  const { sizes } = listRequiredInputs(work, input.surfaces);
  const hasSurfaces = work.items.some(item => item.surface !== null);
  const isWallAreaDerived =
    sizes.includes('wallArea') && input.basisOverrides.wallArea === undefined;
  if (isWallAreaDerived && calculateSize('wallArea', input) === 0) {
    return 'The doors and windows take up more than the walls. Check the sizes and counts.';
  }
  if (lineItems.some(line => line.quantity > MAX_QUANTITY)) {
    return "That's more than one line can hold. Check the sizes.";
  }
  if (lineItems.length === 0) {
    return hasSurfaces
      ? 'There is nothing to price. Switch on a surface or check the counts.'
      : 'There is nothing to price. Check the counts.';
  }
  return null;
}
