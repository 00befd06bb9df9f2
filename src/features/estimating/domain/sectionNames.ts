import type { Preset } from '../../../shared/domain/entities/preset';
import type { PresetCategory } from '../../../shared/domain/entities/presetCategory';
import { normalizeSearchText } from '../../../shared/domain/text';

const ROOMS = ['Bedroom', 'Living room', 'Kitchen', 'Bathroom', 'Dining room', 'Hallway', 'Office'];

const CATEGORY_ROOMS: Partial<Record<PresetCategory, string[]>> = {
  interiorRoom: ROOMS,
  ceilings: ROOMS,
  trimAndDoors: ROOMS,
  drywallPrep: ROOMS,
  wallpaperRemoval: ROOMS,
  cabinets: ['Kitchen', 'Bathroom', 'Laundry'],
};

/** Returns `name`, or the first of "Bedroom 2", "Bedroom 3" and so on that is not taken. */
export function createUniqueName(name: string, existingNames: readonly string[]): string {
  const takenNames = new Set(existingNames.map(normalizeSearchText));
  const baseName = name.replace(/ \d{1,2}$/, '');
  let uniqueName = name;
  for (let number = 2; takenNames.has(normalizeSearchText(uniqueName)); number += 1) {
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
