import { buildLineItem } from '../../../../test/support/builders';
import type { LineItem } from '../../../shared/domain/entities/lineItem';
import type { Measurements, Surface } from '../../../shared/domain/entities/measurement';
import { DEFAULT_RATES } from '../../../shared/domain/entities/rates';
import { getBuiltInPreset } from '../../presets/domain/builtInPresets';
import { createMeasuredSection, createUnmeasuredSection } from '../domain/createSection';
import { duplicateSection } from '../domain/duplicateSection';
import { measureSection, type SectionWithLines } from '../domain/measureSection';
import { BEDROOM } from './fixtures';

const SOURCE = { preset: getBuiltInPreset('preset-interiorRoom'), rates: DEFAULT_RATES };

function createRoom() {
  return createMeasuredSection({ ...SOURCE, surfaces: ['walls'] });
}

function measureRoom(
  room: SectionWithLines,
  measurements: Partial<Measurements>,
  surfaces: Surface[] = ['walls'],
) {
  return measureSection(room, {
    measurements: { ...BEDROOM, ...measurements },
    basisOverrides: {},
    surfaces,
  });
}

function findLine({ lineItems }: SectionWithLines, description: string) {
  return lineItems.find(line => line.description === description);
}

function editLine(room: SectionWithLines, description: string, changes: Partial<LineItem>) {
  const lineItems = room.lineItems.map(line =>
    line.description === description ? { ...line, ...changes } : line,
  );
  return { ...room, lineItems };
}

function deleteLine(room: SectionWithLines, description: string) {
  return { ...room, lineItems: room.lineItems.filter(line => line.description !== description) };
}

function listDescriptions({ lineItems }: SectionWithLines) {
  return lineItems.map(line => line.description);
}

describe('a new section', () => {
  test('has a priced line for each item of the chosen surfaces', () => {
    expect(createRoom().lineItems).toMatchObject([
      {
        description: 'Cover floors and furniture, and clean up after',
        quantity: 1,
        unitPrice: 50,
        coatCount: null,
      },
      { description: 'Patch and sand walls', quantity: 1.25, unitPrice: 50, coatCount: null },
      { description: 'Paint walls', quantity: 5, unitPrice: 55, coatCount: 2 },
      { description: 'Wall paint', quantity: 2.25, unitPrice: 50, coatCount: null },
      {
        description: 'Masking tape, plastic sheeting and filler',
        quantity: 1,
        unitPrice: 25,
        coatCount: null,
      },
    ]);
  });

  test("has the preset's own quantities without measuring", () => {
    const room = createUnmeasuredSection({
      ...SOURCE,
      rates: { ...DEFAULT_RATES, sqftPerGallon: 100 },
    });

    expect(findLine(room, 'Wall paint')?.quantity).toBe(2.25);
  });

  test('can be measured after it was added without measuring', () => {
    const room = measureRoom(createUnmeasuredSection(SOURCE), { lengthFeet: 20 });

    expect(findLine(room, 'Paint walls')?.quantity).toBe(6.25);
  });
});

describe('measuring again', () => {
  test('updates quantities and coats', () => {
    const room = measureRoom(createRoom(), { coatCount: 3 });

    expect(findLine(room, 'Paint walls')).toMatchObject({ quantity: 7.5, coatCount: 3 });
  });

  test('keeps the price, description and paint details of a line', () => {
    const edits = {
      description: 'Aura',
      unitPrice: 82,
      product: 'Aura',
      color: 'Linen',
      sheen: 'Matte',
    };

    const room = measureRoom(editLine(createRoom(), 'Wall paint', edits), { lengthFeet: 20 });

    expect(findLine(room, 'Aura')).toMatchObject({ ...edits, quantity: 2.75 });
  });

  test('keeps a manual quantity, even where the rule gives 0', () => {
    const edited = editLine(createRoom(), 'Paint walls', { quantity: 9, isQuantityManual: true });

    expect(findLine(measureRoom(edited, { doorCount: 40 }), 'Paint walls')?.quantity).toBe(9);
  });

  test('keeps the coat count of a manual quantity', () => {
    const edited = editLine(createRoom(), 'Paint walls', { quantity: 9, isQuantityManual: true });

    expect(findLine(measureRoom(edited, { coatCount: 3 }), 'Paint walls')?.coatCount).toBe(2);
  });

  test('keeps the order, and manually added lines', () => {
    const { section, lineItems } = createRoom();
    const reordered = [buildLineItem({ description: 'Closet' }), ...lineItems].reverse();

    const room = measureRoom({ section, lineItems: reordered }, { lengthFeet: 20 });

    expect(listDescriptions(room)).toEqual([
      'Masking tape, plastic sheeting and filler',
      'Wall paint',
      'Paint walls',
      'Patch and sand walls',
      'Cover floors and furniture, and clean up after',
      'Closet',
    ]);
  });

  test('brings back no deleted line, even after its surface was switched off and on', () => {
    const withoutWalls = measureRoom(deleteLine(createRoom(), 'Wall paint'), {}, ['trim']);

    expect(findLine(measureRoom(withoutWalls, {}), 'Wall paint')).toBeUndefined();
  });

  test('leaves a line that came from another section as it is', () => {
    const room = createRoom();
    const movedLine = { ...findLine(createRoom(), 'Paint walls')!, description: 'Moved' };

    const measured = measureRoom(
      { ...room, lineItems: [...room.lineItems, movedLine] },
      { lengthFeet: 20 },
    );

    expect(findLine(measured, 'Moved')?.quantity).toBe(5);
  });

  test("adds a surface's lines in the preset's order", () => {
    expect(listDescriptions(measureRoom(createRoom(), {}, ['walls', 'ceiling']))).toEqual([
      'Cover floors and furniture, and clean up after',
      'Patch and sand walls',
      'Paint ceiling',
      'Paint walls',
      'Ceiling paint',
      'Wall paint',
      'Masking tape, plastic sheeting and filler',
    ]);
  });

  test('adds a line that was left out for a quantity of 0', () => {
    const withoutDoor = measureRoom(createRoom(), { doorCount: 0 }, ['doors']);

    const withDoor = measureRoom(withoutDoor, { doorCount: 1 }, ['doors']);

    expect(findLine(withoutDoor, 'Paint room side of doors and frames')).toBeUndefined();
    expect(findLine(withDoor, 'Paint room side of doors and frames')?.quantity).toBe(1.5);
  });

  test('returns the coats of a typed line with a surface that was switched off', () => {
    const edited = editLine(createRoom(), 'Paint walls', { coatCount: 3, isQuantityManual: true });

    const room = measureRoom(measureRoom(edited, {}, ['trim']), {});

    expect(findLine(room, 'Paint walls')?.coatCount).toBe(3);
  });

  test('returns the edits of a line with a surface that was switched off', () => {
    const edits = { unitPrice: 82, color: 'Linen', quantity: 4, isQuantityManual: true };
    const edited = editLine(createRoom(), 'Wall paint', edits);

    const room = measureRoom(measureRoom(edited, {}, ['trim']), {});

    expect(findLine(room, 'Wall paint')).toMatchObject(edits);
  });
});

describe('a duplicated section', () => {
  test('shares no id with the original', () => {
    const room = createRoom();
    const listIds = ({ section, lineItems }: SectionWithLines) => [
      section.id,
      ...lineItems.flatMap(line => [line.id, line.sectionId, line.measuredItemId]),
    ];

    const sharedIds = listIds(duplicateSection(room)).filter(id => listIds(room).includes(id));

    expect(sharedIds).toEqual([]);
  });

  test('is measured on its own, without the lines deleted from the original', () => {
    const copy = duplicateSection(deleteLine(createRoom(), 'Wall paint'));

    const measured = measureRoom(copy, { lengthFeet: 20 });

    expect(measured.lineItems.map(line => line.quantity)).toEqual([1, 1.75, 6.25, 1]);
  });
});
