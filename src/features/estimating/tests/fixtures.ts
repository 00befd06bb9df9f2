import type { Measurements } from '../../../shared/domain/entities/measurement';

export const BEDROOM: Measurements = {
  lengthFeet: 14,
  widthFeet: 12,
  heightFeet: 8,
  gableCount: 0,
  gableRiseFeet: 0,
  doorCount: 1,
  windowCount: 2,
  workUnitCount: 0,
  coatCount: 2,
};
