// The items that several presets have. Only `quantity` differs, with each preset's default size.
import { applyOnce, applyPerCoat, COVERAGE, defineItem, type ItemDefinition } from './definitions';

export const SET_UP = defineItem('prep', 'Cover floors and furniture, and clean up after', 1);

export function defineBuildingWallPrep(quantity: number): ItemDefinition {
  return defineItem(
    'prep',
    'Patch and sand walls',
    quantity,
    applyOnce('buildingWallArea', 300),
    'walls',
  );
}

export function defineBuildingCeilingLabor(quantity: number): ItemDefinition {
  return defineItem('labor', 'Paint ceilings', quantity, applyPerCoat('floorArea', 130), 'ceiling');
}

export function defineBaseboardLabor(quantity: number): ItemDefinition {
  return defineItem('labor', 'Paint baseboards', quantity, applyPerCoat('perimeter', 80), 'trim');
}

export function defineWindowTrimLabor(quantity: number): ItemDefinition {
  return defineItem(
    'labor',
    'Paint window trim',
    quantity,
    applyPerCoat('windowCount', 0.65),
    'trim',
  );
}

export function defineOneSidedDoorLabor(quantity: number): ItemDefinition {
  return defineItem(
    'labor',
    'Paint one side of doors and frames',
    quantity,
    applyPerCoat('doorCount', 0.75),
    'doors',
  );
}

export function defineCeilingPaint(quantity: number): ItemDefinition {
  return defineItem(
    'paint',
    'Ceiling paint',
    quantity,
    applyPerCoat('floorArea', COVERAGE),
    'ceiling',
  );
}

export function defineBuildingWallPaint(quantity: number): ItemDefinition {
  return defineItem(
    'paint',
    'Wall paint',
    quantity,
    applyPerCoat('buildingWallArea', COVERAGE),
    'walls',
  );
}

export function defineBaseboardPaint(quantity: number): ItemDefinition {
  return defineItem('paint', 'Trim paint', quantity, applyPerCoat('perimeter', 650), 'trim');
}

export function defineWindowTrimPaint(quantity: number): ItemDefinition {
  return defineItem(
    'paint',
    'Window trim paint',
    quantity,
    applyPerCoat('windowCount', 0.03),
    'trim',
  );
}

export function defineOneSidedDoorPaint(quantity: number): ItemDefinition {
  return defineItem('paint', 'Door paint', quantity, applyPerCoat('doorCount', 0.07), 'doors');
}
