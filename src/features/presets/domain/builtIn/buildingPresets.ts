import {
  applyOnce,
  applyPerCoat,
  defineItem,
  definePreset,
  defineSupplies,
  INTERIOR_TOPICS,
} from './definitions';
import {
  defineBuildingCeilingLabor,
  defineBuildingWallPaint,
  defineBuildingWallPrep,
  defineCeilingPaint,
  defineOneSidedDoorLabor,
  defineOneSidedDoorPaint,
  defineWindowTrimLabor,
  defineWindowTrimPaint,
} from './sharedItems';

export const FULL_INTERIOR = definePreset({
  key: 'fullInterior',
  name: 'Full interior',
  category: 'fullInterior',
  measurements: { lengthFeet: 50, widthFeet: 30, doorCount: 8, windowCount: 10 },
  optionalSurfaces: ['ceiling', 'doors'],
  topics: [...INTERIOR_TOPICS, 'touchUps', 'deposits'],
  items: [
    defineItem(
      'prep',
      'Cover floors and furniture, and clean up after',
      6,
      applyOnce('floorArea', 250),
    ),
    defineBuildingWallPrep(12.5),
    defineBuildingCeilingLabor(23.25),
    defineItem('labor', 'Paint walls', 47, applyPerCoat('buildingWallArea', 160), 'walls'),
    // A foot of baseboard runs under 8 sq ft of wall: 640 is 80 linear ft, and 5200 is 650.
    defineItem('labor', 'Paint baseboards', 11.75, applyPerCoat('buildingWallArea', 640), 'trim'),
    defineWindowTrimLabor(13),
    defineItem(
      'labor',
      'Paint both sides of doors and frames',
      24,
      applyPerCoat('doorCount', 1.5),
      'doors',
    ),
    defineCeilingPaint(8.75),
    defineBuildingWallPaint(21.5),
    defineItem('paint', 'Trim paint', 1.5, applyPerCoat('buildingWallArea', 5200), 'trim'),
    defineWindowTrimPaint(0.75),
    defineItem('paint', 'Door paint', 2.25, applyPerCoat('doorCount', 0.14), 'doors'),
    defineSupplies('Masking tape, plastic sheeting, caulk and filler', 120),
  ],
});

export const COMMERCIAL_REPAINT = definePreset({
  key: 'commercialRepaint',
  name: 'Commercial repaint',
  category: 'commercialRepaint',
  measurements: { lengthFeet: 60, widthFeet: 50, doorCount: 12 },
  optionalSurfaces: ['ceiling'],
  topics: [
    'scope',
    'colorApproval',
    'preparation',
    'extraCoats',
    'access',
    'touchUps',
    'warranty',
    'deposits',
    'payment',
  ],
  items: [
    defineItem(
      'prep',
      'Protect floors and fixtures, and clean up daily',
      10,
      applyOnce('floorArea', 300),
    ),
    defineBuildingWallPrep(25),
    defineBuildingCeilingLabor(46.25),
    defineItem('labor', 'Paint walls', 75, applyPerCoat('buildingWallArea', 200), 'walls'),
    defineOneSidedDoorLabor(18),
    defineCeilingPaint(17.25),
    defineBuildingWallPaint(43),
    defineOneSidedDoorPaint(1.75),
    defineSupplies('Floor protection, tape and filler', 250),
  ],
});
