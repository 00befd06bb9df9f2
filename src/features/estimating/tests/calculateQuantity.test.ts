import { calculateQuantity, calculateSize } from '../domain/calculateQuantity';
import { BEDROOM } from './fixtures';

const HOUSE = {
  ...BEDROOM,
  lengthFeet: 40,
  widthFeet: 30,
  heightFeet: 18,
  doorCount: 2,
  windowCount: 16,
  gableCount: 2,
  gableRiseFeet: 10,
};

describe('calculateSize', () => {
  test('the wall above 12 ft is no larger than a typed wall area', () => {
    const input = { measurements: HOUSE, basisOverrides: { wallArea: 600 } };

    expect(calculateSize('upperWallArea', input)).toBe(600);
  });

  test.each([
    ['wallArea', 366],
    ['floorArea', 168],
    ['faceArea', 112],
    ['perimeter', 52],
    ['upperWallArea', 0],
  ] as const)('the %s of a 14 × 12 × 8 ft room is %d', (basis, expected) => {
    expect(calculateSize(basis, { measurements: BEDROOM })).toBe(expected);
  });

  test('a 40 × 30 × 18 ft exterior with two gables has 2,540 sq ft of wall', () => {
    expect(calculateSize('wallArea', { measurements: HOUSE })).toBe(2540);
  });

  test('the wall above 12 ft includes the gables', () => {
    expect(calculateSize('upperWallArea', { measurements: HOUSE })).toBe(1140);
  });

  test('on one story, only the tips of the gables are above 12 ft', () => {
    expect(calculateSize('upperWallArea', { measurements: { ...HOUSE, heightFeet: 9 } })).toBe(147);
  });

  test('a 1,500 sq ft interior has 3,750 sq ft of wall', () => {
    const input = { measurements: BEDROOM, basisOverrides: { floorArea: 1500 } };

    expect(calculateSize('buildingWallArea', input)).toBe(3750);
  });

  test('openings never take the wall area below 0', () => {
    expect(calculateSize('wallArea', { measurements: { ...BEDROOM, doorCount: 40 } })).toBe(0);
  });

  test('inches leave no rounding error', () => {
    const measurements = { ...BEDROOM, lengthFeet: 12 + 4 / 12 };

    expect(calculateSize('floorArea', { measurements })).toBe(148);
  });
});

describe('calculateQuantity', () => {
  test.each([
    ['wallArea', null, true, 'gallon', 2.25],
    ['wallArea', 150, true, 'hour', 5],
    ['wallArea', 300, false, 'hour', 1.25],
    ['wallArea', 1, false, 'sqft', 366],
    ['wallArea', 100, false, 'each', 4],
    ['windowCount', 0.65, true, 'hour', 2.75],
    ['workUnitCount', 0.75, false, 'hour', 0],
  ] as const)(
    '%s at %s, per coat %s, in unit %s is %d',
    (basis, rate, isPerCoat, unit, expected) => {
      const rule = { basis, rate, isPerCoat };

      expect(calculateQuantity({ rule, unit, measurements: BEDROOM, sqftPerGallon: 350 })).toBe(
        expected,
      );
    },
  );

  test('three doors at 0.75 are 2.25 hours', () => {
    const quantity = calculateQuantity({
      rule: { basis: 'doorCount', rate: 0.75, isPerCoat: false },
      unit: 'hour',
      measurements: { ...BEDROOM, doorCount: 3 },
      sqftPerGallon: 350,
    });

    expect(quantity).toBe(2.25);
  });

  test('an exact result is not rounded up', () => {
    const quantity = calculateQuantity({
      rule: { basis: 'doorCount', rate: 0.07, isPerCoat: false },
      unit: 'gallon',
      measurements: { ...BEDROOM, doorCount: 100 },
      sqftPerGallon: 350,
    });

    expect(quantity).toBe(7);
  });
});
