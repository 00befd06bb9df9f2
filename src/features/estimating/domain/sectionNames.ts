import type { Preset } from '../../../shared/domain/entities/preset';
import type { PresetCategory } from '../../../shared/domain/entities/presetCategory';
import { normalizeName } from '../../../shared/domain/text';

const ROOMS = ['Bedroom', 'Living room', 'Kitchen', 'Bathroom', 'Dining room', 'Hallway', 'Office'];

const CATEGORY_ROOMS: Partial<Record<PresetCategory, string[]>> = {
  interiorRoom: ROOMS,
  ceilings: ROOMS,
  trimAndDoors: ROOMS,
  drywallPrep: ROOMS,
  wallpaperRemoval: ROOMS,
  cabinets: ['Kitchen', 'Bathroom', 'Laundry'],
};

/** Returns `name`, or the first unused name with a higher number: "Bedroom 2", "Unit 13". */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  const takenNames = new Set(existingNames.map(normalizeName));
  const [, baseName = name, digits = '1'] = /^(.*) (\d{1,2})$/.exec(name) ?? [];
  let uniqueName = name;
  for (let number = Number(digits) + 1; takenNames.has(normalizeName(uniqueName)); number += 1) {
    uniqueName = `${baseName} ${number}`;
  }
  return uniqueName;
}

function listBaseNames({ name, category, items, builtIn }: Preset): string[] {
  const rooms = CATEGORY_ROOMS[category] ?? [];
  const isWholeRoom =
    category === 'interiorRoom' && items.some(item => item.quantityRule?.basis === 'wallArea');
  if (!builtIn) {
    return [name, ...rooms];
  }
  return isWholeRoom ? rooms : [name, ...rooms.map(room => `${room} ${name.toLowerCase()}`)];
}

/** The first name is the default. None repeats one of `existingNames`. */
export function suggestSectionNames(preset: Preset, existingNames: readonly string[]): string[] {
  return [...new Set(listBaseNames(preset).map(name => createUniqueName(name, existingNames)))];
}
