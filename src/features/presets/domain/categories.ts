import type { Preset } from '../../../shared/domain/entities/preset';
import {
  PRESET_CATEGORIES,
  type PresetCategory,
} from '../../../shared/domain/entities/presetCategory';

export const CATEGORY_LABELS: Record<PresetCategory, string> = {
  interiorRoom: 'Interior room',
  fullInterior: 'Full interior',
  ceilings: 'Ceilings',
  trimAndDoors: 'Trim & doors',
  exterior: 'Exterior',
  cabinets: 'Cabinets',
  decksAndFences: 'Decks & fences',
  drywallPrep: 'Drywall prep',
  wallpaperRemoval: 'Wallpaper removal',
  commercialRepaint: 'Commercial repaint',
  touchUps: 'Touch-ups',
  generalLabor: 'General labor',
};

export const CATEGORY_OPTIONS = PRESET_CATEGORIES.map(value => ({
  value,
  label: CATEGORY_LABELS[value],
}));

// The sort is stable, so built-in presets keep their given order.
function comparePresets(first: Preset, second: Preset): number {
  if (first.builtIn || second.builtIn) {
    return Number(second.builtIn) - Number(first.builtIn);
  }
  return first.name.localeCompare(second.name);
}

/** By category, with the built-in presets before the painter's own, which go by name. */
export function sortPresets(presets: readonly Preset[]): Preset[] {
  return PRESET_CATEGORIES.flatMap(category =>
    presets.filter(preset => preset.category === category).sort(comparePresets),
  );
}
