import { buildLineItem } from '../../../../../test/support/builders';
import type { LineItem } from '../../../../shared/domain/entities/lineItem';
import { DEFAULT_RATES } from '../../../../shared/domain/entities/rates';
import { reorderLines, restoreLine, saveLine } from '../../domain/editor/lineEdits';
import {
  createLineFields,
  createLineSchema,
  createNewLineFields,
  resolvePricing,
  type LineFields,
} from '../../domain/editor/lineFields';
import { addRecentPaint } from '../../domain/editor/paintDetails';
import { putSection } from '../../domain/editor/sectionEdits';

const BEDROOM = { id: 'bedroom', name: 'Bedroom', measurement: null };
const HALL = { id: 'hall', name: 'Hall', measurement: null };

function buildLists(lineItems: LineItem[]) {
  return { sections: [BEDROOM, HALL], lineItems, terms: [] };
}

function editFirstLine(lineItems: LineItem[], changes: Partial<LineFields>) {
  const line = lineItems[0]!;
  const fields = createLineSchema('en-US').parse({
    ...createLineFields(line, 'en-US'),
    ...changes,
  });
  return saveLine(buildLists(lineItems), line.id, fields).lineItems;
}

describe('saveLine', () => {
  test.each<[Partial<LineFields>, boolean]>([
    [{ quantity: '12' }, true],
    [{ unit: 'each' }, true],
    [{ quantity: '10.0' }, false],
    [{ unitPrice: '65' }, false],
  ])('the change %j to a measured line sets isQuantityManual to %s', (changes, expected) => {
    const [line] = editFirstLine([buildLineItem({ measuredItemId: 'item-1' })], changes);

    expect(line?.isQuantityManual).toBe(expected);
  });

  test('a changed coat count makes a measured line manual', () => {
    const original = buildLineItem({ measuredItemId: 'item-1', coatCount: 2 });

    expect(editFirstLine([original], { coatCount: '1' })).toMatchObject([
      { coatCount: 1, isQuantityManual: true },
    ]);
  });

  test('a manual quantity stays manual through a later edit', () => {
    const original = buildLineItem({ measuredItemId: 'item-1', isQuantityManual: true });

    expect(editFirstLine([original], { unitPrice: '65' })[0]?.isQuantityManual).toBe(true);
  });

  test('a moved line becomes the last of its new section', () => {
    const lineItems = [
      buildLineItem({ id: 'moved', sectionId: 'bedroom' }),
      buildLineItem({ id: 'hall', sectionId: 'hall' }),
      buildLineItem({ id: 'ungrouped' }),
    ];

    const lineIds = editFirstLine(lineItems, { sectionId: 'hall' }).map(line => line.id);

    expect(lineIds).toEqual(['hall', 'moved', 'ungrouped']);
  });

  test('a line that is no longer paint loses its paint details', () => {
    const original = buildLineItem({ kind: 'paint', color: 'Sea Salt' });

    expect(editFirstLine([original], { kind: 'materials' })[0]?.color).toBe('');
  });

  test('paint details reach only the paint lines with the same description', () => {
    const lineItems = [
      buildLineItem({ id: '1', kind: 'paint', description: 'Trim paint' }),
      buildLineItem({ id: '2', kind: 'paint', description: 'trim  Paint' }),
      buildLineItem({ id: '3', kind: 'paint', description: 'Wall paint' }),
      buildLineItem({ id: '4', kind: 'labor', description: 'Trim paint' }),
    ];

    const edited = editFirstLine(lineItems, { color: 'White', shouldCopyPaint: true });

    expect(edited.map(line => line.color)).toEqual(['White', 'White', '', '']);
  });
});

describe('resolvePricing', () => {
  const rates = { ...DEFAULT_RATES, laborPerHour: 60, paintPerGallon: 42.5 };
  const fields = createNewLineFields(null, rates, 'en-US');

  test('a new line starts as labor at the labor rate', () => {
    expect(fields).toMatchObject({ kind: 'labor', unit: 'hour', unitPrice: '60' });
  });

  test('changing the kind takes its unit and rate', () => {
    expect(resolvePricing(fields, 'paint', rates, 'en-US')).toEqual({
      unit: 'gallon',
      unitPrice: '42.5',
    });
  });

  test('changing the kind keeps a typed price', () => {
    const editedFields = { ...fields, unitPrice: '75' };

    expect(resolvePricing(editedFields, 'paint', rates, 'en-US').unitPrice).toBe('75');
  });
});

test('reorderLines leaves the lines that it is not given at their indexes', () => {
  const lists = buildLists(['a', 'b', 'c', 'd'].map(id => buildLineItem({ id })));

  const lineIds = reorderLines(lists, ['c', 'b']).lineItems.map(line => line.id);

  expect(lineIds).toEqual(['a', 'c', 'b', 'd']);
});

test('restoreLine gives no section to a line whose section was deleted', () => {
  const { lineItems } = restoreLine(buildLists([]), buildLineItem({ sectionId: 'attic' }), 0);

  expect(lineItems).toMatchObject([{ id: 'line-1', sectionId: null }]);
});

test('putSection moves a section together with its lines', () => {
  const hallLine = buildLineItem({ id: 'hall', sectionId: 'hall' });
  const lists = buildLists([buildLineItem({ id: 'bedroom', sectionId: 'bedroom' }), hallLine]);

  expect(putSection(lists, { section: HALL, lineItems: [hallLine] }, 0)).toMatchObject({
    sections: [{ id: 'hall' }, { id: 'bedroom' }],
    lineItems: [{ id: 'hall' }, { id: 'bedroom' }],
  });
});

test('addRecentPaint moves a repeated paint to the front', () => {
  const white = { product: '', color: 'White', sheen: '' };
  const gray = { product: '', color: 'Gray', sheen: '' };

  expect(addRecentPaint([gray, white], white)).toEqual([white, gray]);
});
