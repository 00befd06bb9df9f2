import {
  applyOnce,
  applyPerCoat,
  COVERAGE,
  defineItem,
  definePreset,
  defineSupplies,
  INTERIOR_TOPICS,
} from './definitions';
import {
  defineBaseboardLabor,
  defineBaseboardPaint,
  defineCeilingPaint,
  defineOneSidedDoorLabor,
  defineOneSidedDoorPaint,
  defineWindowTrimLabor,
  defineWindowTrimPaint,
  SET_UP,
} from './sharedItems';

export const INTERIOR_ROOM = definePreset({
  key: 'interiorRoom',
  name: 'Interior room',
  category: 'interiorRoom',
  optionalSurfaces: ['ceiling'],
  topics: INTERIOR_TOPICS,
  items: [
    SET_UP,
    defineItem('prep', 'Patch and sand walls', 1.25, applyOnce('wallArea', 300), 'walls'),
    defineItem('labor', 'Paint ceiling', 2.75, applyPerCoat('floorArea', 130), 'ceiling'),
    defineItem('labor', 'Paint walls', 5, applyPerCoat('wallArea', 150), 'walls'),
    defineBaseboardLabor(1.5),
    defineWindowTrimLabor(2.75),
    defineItem(
      'labor',
      'Paint room side of doors and frames',
      1.5,
      applyPerCoat('doorCount', 0.75),
      'doors',
    ),
    defineCeilingPaint(1),
    defineItem('paint', 'Wall paint', 2.25, applyPerCoat('wallArea', COVERAGE), 'walls'),
    defineBaseboardPaint(0.25),
    defineOneSidedDoorPaint(0.25),
    defineSupplies('Masking tape, plastic sheeting and filler', 25),
  ],
});

export const ACCENT_WALL = definePreset({
  key: 'accentWall',
  name: 'Accent wall',
  category: 'interiorRoom',
  measurements: { lengthFeet: 12 },
  topics: ['scope', 'colorApproval', 'extraCoats', 'payment'],
  items: [
    defineItem('prep', 'Mask edges and patch the wall', 0.75, applyOnce('faceArea', 150)),
    defineItem('labor', 'Paint accent wall', 1.5, applyPerCoat('faceArea', 150)),
    defineItem('paint', 'Accent paint', 0.75, applyPerCoat('faceArea', COVERAGE)),
    defineSupplies('Tape and roller cover', 15),
  ],
});

export const CEILINGS = definePreset({
  key: 'ceilings',
  name: 'Ceilings',
  category: 'ceilings',
  topics: INTERIOR_TOPICS,
  items: [
    SET_UP,
    defineItem('prep', 'Patch and spot-prime ceiling', 0.75, applyOnce('floorArea', 300)),
    defineItem('labor', 'Paint ceiling', 2.75, applyPerCoat('floorArea', 130)),
    defineItem('paint', 'Ceiling paint', 1, applyPerCoat('floorArea', COVERAGE)),
    defineSupplies('Masking tape, plastic sheeting and filler', 20),
  ],
});

export const TRIM_AND_DOORS = definePreset({
  key: 'trimAndDoors',
  name: 'Trim and doors',
  category: 'trimAndDoors',
  measurements: { lengthFeet: 20, widthFeet: 15, doorCount: 3, windowCount: 4 },
  topics: [...INTERIOR_TOPICS, 'dryingAndCuring'],
  items: [
    SET_UP,
    defineItem('prep', 'Sand, fill and caulk trim', 1.25, applyOnce('perimeter', 60), 'trim'),
    defineItem('prep', 'Sand doors and mask hardware', 0.75, applyOnce('doorCount', 0.25), 'doors'),
    defineBaseboardLabor(1.75),
    defineWindowTrimLabor(5.25),
    defineOneSidedDoorLabor(4.5),
    defineBaseboardPaint(0.25),
    defineWindowTrimPaint(0.25),
    defineOneSidedDoorPaint(0.5),
    defineSupplies('Caulk, filler and sandpaper', 25),
  ],
});

export const CABINETS = definePreset({
  key: 'cabinets',
  name: 'Cabinets',
  category: 'cabinets',
  measurements: { doorCount: 20, workUnitCount: 8 },
  workUnitLabel: 'Drawers',
  topics: [
    'scope',
    'colorApproval',
    'existingSurfaces',
    'preparation',
    'dryingAndCuring',
    'warranty',
    'deposits',
    'payment',
  ],
  items: [
    defineItem('prep', 'Mask off the room, and clean up after', 4),
    defineItem('prep', 'Remove, label and rehang doors', 5, applyOnce('doorCount', 0.25)),
    defineItem('prep', 'Degrease and sand cabinets', 5, applyOnce('doorCount', 0.25)),
    defineItem('labor', 'Prime and paint doors', 35, applyOnce('doorCount', 1.75)),
    defineItem('labor', 'Prime and paint drawer fronts', 6, applyOnce('workUnitCount', 0.75)),
    defineItem('labor', 'Prime and paint cabinet boxes', 10, applyOnce('doorCount', 0.5), 'boxes'),
    defineItem('paint', 'Bonding primer', 1.25, applyOnce('doorCount', 0.06)),
    defineItem('paint', 'Cabinet enamel', 2, applyOnce('doorCount', 0.1)),
    defineSupplies('Degreaser, abrasives and masking', 120),
  ],
});
