import type { ClauseTopic } from '../../../../shared/domain/entities/clause';
import { applyOnce, COVERAGE, defineItem, definePreset, defineSupplies } from './definitions';
import { SET_UP } from './sharedItems';

const WALL_REPAIR_TOPICS: ClauseTopic[] = [
  'scope',
  'existingSurfaces',
  'preparation',
  'furniture',
  'payment',
];

export const DRYWALL_PREP = definePreset({
  key: 'drywallPrep',
  name: 'Drywall prep',
  category: 'drywallPrep',
  measurements: { workUnitCount: 4 },
  workUnitLabel: 'Holes',
  topics: WALL_REPAIR_TOPICS,
  items: [
    SET_UP,
    defineItem('prep', 'Repair small holes', 3, applyOnce('workUnitCount', 0.75)),
    defineItem('prep', 'Fill dents, cracks and nail pops', 1.25, applyOnce('wallArea', 300)),
    defineItem('prep', 'Sand walls and remove dust', 2, applyOnce('wallArea', 200)),
    defineItem('labor', 'Prime walls', 2.5, applyOnce('wallArea', 150)),
    defineItem('paint', 'Drywall primer', 1.25, applyOnce('wallArea', COVERAGE)),
    defineSupplies('Compound, tape and sandpaper', 35),
  ],
});

export const WALLPAPER_REMOVAL = definePreset({
  key: 'wallpaperRemoval',
  name: 'Wallpaper removal',
  category: 'wallpaperRemoval',
  topics: WALL_REPAIR_TOPICS,
  items: [
    SET_UP,
    defineItem('prep', 'Strip wallpaper', 9.25, applyOnce('wallArea', 40)),
    defineItem('prep', 'Wash paste off walls', 2.5, applyOnce('wallArea', 150)),
    defineItem('prep', 'Patch and sand walls', 1.25, applyOnce('wallArea', 300)),
    defineItem('labor', 'Seal walls with primer', 2.5, applyOnce('wallArea', 150)),
    defineItem('paint', 'Sealing primer', 1.25, applyOnce('wallArea', COVERAGE)),
    defineSupplies('Wallpaper remover, plastic sheeting and disposal', 40),
  ],
});

export const TOUCH_UPS = definePreset({
  key: 'touchUps',
  name: 'Touch-ups',
  category: 'touchUps',
  measurements: { workUnitCount: 8 },
  workUnitLabel: 'Spots',
  topics: ['scope', 'colorApproval', 'customerMaterials', 'payment'],
  items: [
    defineItem('prep', 'Match colors, set up and clean up', 1.5),
    defineItem('prep', 'Fill and sand spots', 1, applyOnce('workUnitCount', 0.1)),
    defineItem('labor', 'Touch up and blend', 2, applyOnce('workUnitCount', 0.25)),
    defineItem('paint', 'Matched paint', 0.5, applyOnce('workUnitCount', 0.05)),
    defineSupplies('Filler and brushes', 15),
  ],
});

export const GENERAL_LABOR = definePreset({
  key: 'generalLabor',
  name: 'General labor',
  category: 'generalLabor',
  topics: ['scope', 'customerMaterials', 'access', 'payment'],
  items: [defineItem('labor', 'Painting labor', 8)],
});
