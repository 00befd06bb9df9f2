import { dequal } from 'dequal';
import { EPOCH } from '../../../shared/domain/entities/entity';
import type { Preset } from '../../../shared/domain/entities/preset';
import { COMMERCIAL_REPAINT, FULL_INTERIOR } from './builtIn/buildingPresets';
import { DECK, EXTERIOR_HOUSE, FENCE } from './builtIn/exteriorPresets';
import { DRYWALL_PREP, GENERAL_LABOR, TOUCH_UPS, WALLPAPER_REMOVAL } from './builtIn/repairPresets';
import {
  ACCENT_WALL,
  CABINETS,
  CEILINGS,
  INTERIOR_ROOM,
  TRIM_AND_DOORS,
} from './builtIn/roomPresets';

/** Ids are `preset-<key>`, such as `preset-interiorRoom`, and never change. */
export const BUILT_IN_PRESETS: readonly Preset[] = [
  INTERIOR_ROOM,
  ACCENT_WALL,
  FULL_INTERIOR,
  CEILINGS,
  TRIM_AND_DOORS,
  EXTERIOR_HOUSE,
  CABINETS,
  DECK,
  FENCE,
  DRYWALL_PREP,
  WALLPAPER_REMOVAL,
  COMMERCIAL_REPAINT,
  TOUCH_UPS,
  GENERAL_LABOR,
];

export function getBuiltInPreset(presetId: string): Preset {
  const preset = BUILT_IN_PRESETS.find(({ id }) => id === presetId);
  if (!preset) {
    throw new Error(`getBuiltInPreset: no built-in preset with presetId "${presetId}"`);
  }
  return preset;
}

export function isEditedBuiltIn(preset: Preset): boolean {
  return BUILT_IN_PRESETS.some(
    original => original.id === preset.id && !dequal({ ...preset, updatedAt: EPOCH }, original),
  );
}
