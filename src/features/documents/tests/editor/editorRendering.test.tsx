import { screen } from '@testing-library/react-native';
import { buildLineItem, buildQuote } from '../../../../../test/support/builders';
import {
  pressText,
  renderEditor,
  submitLine,
  typeInto,
  waitForTotal,
} from '../../../../../test/support/editorDriver';
import * as lineFormatting from '../../../../shared/domain/lineItems';
import * as totals from '../../../../shared/domain/totals';

const SECTIONS = Array.from({ length: 20 }, (_, index) => ({
  id: `section-${index}`,
  name: `Room ${index}`,
  measurement: null,
}));

const LINE_ITEMS = Array.from({ length: 200 }, (_, index) =>
  buildLineItem({
    id: `line-${index}`,
    sectionId: `section-${Math.floor(index / 10)}`,
    description: `Task ${index}`,
    quantity: 1,
    unitPrice: 10,
  }),
);

/** Each render of a line calls `formatLineTitle` once, so its calls count the renders. */
async function renderLongQuote() {
  await renderEditor(buildQuote({ sections: SECTIONS, lineItems: LINE_ITEMS }));
  await screen.findByText('Task 199');
  return {
    lineRenderSpy: jest.spyOn(lineFormatting, 'formatLineTitle'),
    totalsSpy: jest.spyOn(totals, 'calculateTotals'),
  };
}

afterEach(() => jest.restoreAllMocks());

test('typing notes on a 200-line quote renders no line and computes no totals', async () => {
  const { lineRenderSpy, totalsSpy } = await renderLongQuote();

  await typeInto('Notes', 'Gate code 4412');
  await screen.findByDisplayValue('Gate code 4412');

  expect(lineRenderSpy).toHaveBeenCalledTimes(0);
  expect(totalsSpy).toHaveBeenCalledTimes(0);
});

test('typing a discount on a 200-line quote renders no line and computes totals once', async () => {
  const { lineRenderSpy, totalsSpy } = await renderLongQuote();

  await typeInto('Discount', '100');
  await waitForTotal('$1,900.00');

  expect(lineRenderSpy).toHaveBeenCalledTimes(0);
  expect(totalsSpy).toHaveBeenCalledTimes(1);
});

test('editing one line of a 200-line quote renders only that line', async () => {
  const { lineRenderSpy } = await renderLongQuote();

  await pressText('Task 57');
  await typeInto('Quantity', '3');
  await submitLine();
  await waitForTotal('$2,020.00');

  expect(lineRenderSpy.mock.calls.map(([line]) => line.description)).toEqual(['Task 57']);
});
