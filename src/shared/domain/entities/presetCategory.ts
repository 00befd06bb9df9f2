export const PRESET_CATEGORIES = [
  'interiorRoom',
  'fullInterior',
  'ceilings',
  'trimAndDoors',
  'exterior',
  'cabinets',
  'decksAndFences',
  'drywallPrep',
  'wallpaperRemoval',
  'commercialRepaint',
  'touchUps',
  'generalLabor',
] as const;

export type PresetCategory = (typeof PRESET_CATEGORIES)[number];
