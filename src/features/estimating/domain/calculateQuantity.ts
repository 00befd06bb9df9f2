import Big from 'big.js';
import type { Unit } from '../../../shared/domain/entities/lineItem';
import {
  isCountBasis,
  type MeasurementInput,
  type Measurements,
  type QuantityRule,
  type SizeBasis,
} from '../../../shared/domain/entities/measurement';

const DOOR_AREA = 20;
const WINDOW_AREA = 15;
const WALL_AREA_PER_FLOOR_AREA = 2.5;
const UPPER_WALL_START_FEET = 12;
const SIZE_DECIMALS = 2;

interface SizeInput {
  measurements: Measurements;
  basisOverrides?: MeasurementInput['basisOverrides'];
}

interface QuantityInput extends SizeInput {
  rule: QuantityRule;
  unit: Unit;
  sqftPerGallon: number;
}

function clampToZero(value: Big): Big {
  return value.lt(0) ? new Big(0) : value;
}

function calculatePerimeter({ lengthFeet, widthFeet }: Measurements): Big {
  return new Big(lengthFeet).plus(widthFeet).times(2);
}

function calculateGableArea({ widthFeet, gableRiseFeet, gableCount }: Measurements): Big {
  return new Big(widthFeet).times(gableRiseFeet).div(2).times(gableCount);
}

function calculateWallArea(measurements: Measurements): Big {
  const { heightFeet, doorCount, windowCount } = measurements;
  return clampToZero(
    calculatePerimeter(measurements)
      .times(heightFeet)
      .plus(calculateGableArea(measurements))
      .minus(doorCount * DOOR_AREA + windowCount * WINDOW_AREA),
  );
}

function calculateUpperWallArea(measurements: Measurements): Big {
  const { heightFeet, gableRiseFeet } = measurements;
  const upperHeight = new Big(heightFeet).minus(UPPER_WALL_START_FEET);
  const gableArea = calculateGableArea(measurements);
  if (upperHeight.gte(0)) {
    return calculatePerimeter(measurements).times(upperHeight).plus(gableArea);
  }
  // Only the gable's tip is high. It is a similar triangle, so its area scales with the square.
  const upperRise = upperHeight.plus(gableRiseFeet);
  return upperRise.lte(0) ? new Big(0) : gableArea.times(upperRise.div(gableRiseFeet).pow(2));
}

function deriveSize(basis: SizeBasis, input: SizeInput): Big {
  const { measurements } = input;
  switch (basis) {
    case 'wallArea':
      return calculateWallArea(measurements);
    case 'upperWallArea': {
      const upperWallArea = calculateUpperWallArea(measurements);
      const wallArea = new Big(calculateSize('wallArea', input));
      return upperWallArea.gt(wallArea) ? wallArea : upperWallArea;
    }
    case 'buildingWallArea':
      return new Big(calculateSize('floorArea', input)).times(WALL_AREA_PER_FLOOR_AREA);
    case 'faceArea':
      return new Big(measurements.lengthFeet).times(measurements.heightFeet);
    case 'floorArea':
      return new Big(measurements.lengthFeet).times(measurements.widthFeet);
    case 'perimeter':
      return calculatePerimeter(measurements);
  }
}

/** In square or linear feet. Rounding removes the error of inches, which are repeating decimals. */
export function calculateSize(basis: SizeBasis, input: SizeInput): number {
  return input.basisOverrides?.[basis] ?? deriveSize(basis, input).round(SIZE_DECIMALS).toNumber();
}

/** Hours and gallons round up to a quarter, and other units up to a whole. */
export function calculateQuantity({ rule, unit, sqftPerGallon, ...input }: QuantityInput): number {
  const { basis, rate, isPerCoat } = rule;
  const stepsPerUnit = unit === 'hour' || unit === 'gallon' ? 4 : 1;
  // Division comes last, so that an exact result is not rounded up by its truncation.
  const factor = new Big(isPerCoat ? input.measurements.coatCount : 1).times(stepsPerUnit);
  const stepCount = isCountBasis(basis)
    ? factor.times(input.measurements[basis]).times(rate ?? 1)
    : factor.times(calculateSize(basis, input)).div(rate ?? sqftPerGallon);
  return stepCount.round(0, Big.roundUp).div(stepsPerUnit).toNumber();
}
