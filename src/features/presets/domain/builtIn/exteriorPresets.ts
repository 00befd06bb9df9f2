import {
  applyOnce,
  applyPerCoat,
  COVERAGE,
  defineItem,
  definePreset,
  defineSupplies,
  EXTERIOR_TOPICS,
} from './definitions';
import { defineWindowTrimLabor } from './sharedItems';

const OUTDOOR_SET_UP = defineItem('prep', 'Cover plants and paving, and clean up after', 1);

export const EXTERIOR_HOUSE = definePreset({
  key: 'exteriorHouse',
  name: 'Exterior house',
  category: 'exterior',
  measurements: {
    lengthFeet: 40,
    widthFeet: 30,
    heightFeet: 18,
    gableCount: 2,
    gableRiseFeet: 10,
    doorCount: 2,
    windowCount: 16,
  },
  topics: [...EXTERIOR_TOPICS, 'preparation', 'warranty', 'deposits'],
  items: [
    defineItem('prep', 'Cover plants, set ladders and clean up', 4),
    defineItem('prep', 'Pressure wash siding', 4.25, applyOnce('wallArea', 600)),
    defineItem(
      'prep',
      'Scrape, sand, caulk and spot-prime',
      12.75,
      applyOnce('wallArea', 200),
      'walls',
    ),
    defineItem('labor', 'Paint siding', 51, applyPerCoat('wallArea', 100), 'walls'),
    // A quarter of the time that siding takes at 100 sq ft an hour.
    defineItem(
      'labor',
      'Extra ladder time for siding above 12 ft',
      5.75,
      applyPerCoat('upperWallArea', 400),
      'walls',
    ),
    defineItem('labor', 'Paint soffits and fascia', 11.25, applyPerCoat('perimeter', 25), 'trim'),
    defineWindowTrimLabor(21),
    defineItem(
      'labor',
      'Paint outside of doors and frames',
      3,
      applyPerCoat('doorCount', 0.75),
      'doors',
    ),
    defineItem('paint', 'Exterior primer', 1.75, applyOnce('wallArea', 1500), 'walls'),
    defineItem('paint', 'Siding paint', 14.75, applyPerCoat('wallArea', COVERAGE), 'walls'),
    defineItem('paint', 'Soffit and trim paint', 3.5, applyPerCoat('perimeter', 80), 'trim'),
    defineItem('paint', 'Exterior door paint', 0.5, applyPerCoat('doorCount', 0.07), 'doors'),
    defineSupplies('Caulk, cleaner and masking', 180),
  ],
});

export const DECK = definePreset({
  key: 'deck',
  name: 'Deck',
  category: 'decksAndFences',
  measurements: { lengthFeet: 16, widthFeet: 12, workUnitCount: 4 },
  workUnitLabel: 'Steps',
  topics: [...EXTERIOR_TOPICS, 'dryingAndCuring'],
  items: [
    OUTDOOR_SET_UP,
    defineItem('prep', 'Wash and brighten the wood', 1.5, applyOnce('floorArea', 150)),
    defineItem('prep', 'Sand boards and set nails', 2, applyOnce('floorArea', 100)),
    defineItem('labor', 'Stain deck floor', 2.75, applyPerCoat('floorArea', 150)),
    defineItem('labor', 'Stain railing', 10.25, applyPerCoat('perimeter', 11), 'railing'),
    defineItem('labor', 'Stain steps', 1.25, applyPerCoat('workUnitCount', 0.15)),
    defineItem('paint', 'Deck stain', 1.75, applyPerCoat('floorArea', 225)),
    defineItem('paint', 'Railing stain', 2.25, applyPerCoat('perimeter', 50), 'railing'),
    defineSupplies('Cleaner, sandpaper and pads', 45),
  ],
});

export const FENCE = definePreset({
  key: 'fence',
  name: 'Fence',
  category: 'decksAndFences',
  measurements: { lengthFeet: 100, heightFeet: 6 },
  optionalSurfaces: ['secondSide'],
  topics: EXTERIOR_TOPICS,
  items: [
    OUTDOOR_SET_UP,
    defineItem('prep', 'Wash fence', 1.5, applyOnce('faceArea', 400)),
    defineItem('labor', 'Stain one side of fence', 11, applyPerCoat('faceArea', 110)),
    defineItem('prep', 'Wash second side', 1.5, applyOnce('faceArea', 400), 'secondSide'),
    defineItem('labor', 'Stain second side', 11, applyPerCoat('faceArea', 110), 'secondSide'),
    defineItem('paint', 'Fence stain', 5.5, applyPerCoat('faceArea', 225)),
    defineItem(
      'paint',
      'Fence stain, second side',
      5.5,
      applyPerCoat('faceArea', 225),
      'secondSide',
    ),
    defineSupplies('Cleaner, rollers and drop cloths', 40),
  ],
});
