import { screen } from '@testing-library/react-native';
import { buildLineItem, buildQuote } from '../../../../../test/support/builders';
import {
  pressText,
  renderEditor,
  submitLine,
  typeInto,
  waitForTotal,
} from '../../../../../test/support/screenDriver';
import * as lineFormatting from '../../../../shared/domain/lineItems';
import * as totals from '../../../../shared/domain/totals';
import * as totalsBar from '../../components/editor/TotalsBar';

// Lines mount in batches, and each poll of a 200-line tree delays the next batch.
const MOUNT_WAIT_OPTIONS = { timeout: 200_000, interval: 1000 };

jest.setTimeout(300_000);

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
async function renderLongQuote(lineCount: number) {
  const sections = SECTIONS.slice(0, lineCount / 10);
  await renderEditor(buildQuote({ sections, lineItems: LINE_ITEMS.slice(0, lineCount) }));
  await screen.findByText(`Task ${lineCount - 1}`, {}, MOUNT_WAIT_OPTIONS);
  return {
    lineRenderSpy: jest.spyOn(lineFormatting, 'formatLineTitle'),
    totalsSpy: jest.spyOn(totals, 'calculateTotals'),
  };
}

afterEach(() => jest.restoreAllMocks());

test('typing notes on a 200-line quote renders no line and computes no totals', async () => {
  const { lineRenderSpy, totalsSpy } = await renderLongQuote(200);

  await typeInto('Notes', 'Gate code 4412');
  await screen.findByDisplayValue('Gate code 4412');

  expect(lineRenderSpy).toHaveBeenCalledTimes(0);
  expect(totalsSpy).toHaveBeenCalledTimes(0);
});

test('typing a discount renders no line and computes totals once', async () => {
  const { lineRenderSpy, totalsSpy } = await renderLongQuote(20);

  await typeInto('Discount', '100');
  await waitForTotal('$100.00');

  expect(lineRenderSpy).toHaveBeenCalledTimes(0);
  expect(totalsSpy).toHaveBeenCalledTimes(1);
});

test('editing one line renders only that line', async () => {
  const { lineRenderSpy } = await renderLongQuote(20);

  await pressText('Task 7');
  await typeInto('Quantity', '3');
  await submitLine();
  await waitForTotal('$220.00');

  expect(lineRenderSpy.mock.calls.map(([line]) => line.description)).toEqual(['Task 7']);
});

test('typing in the line sheet does not render the screen under it', async () => {
  const totalsBarSpy = jest.spyOn(totalsBar, 'TotalsBar');
  await renderEditor(buildQuote());
  await pressText('Paint walls');
  await screen.findByLabelText('Quantity');
  totalsBarSpy.mockClear();

  await typeInto('Quantity', '3');
  await screen.findByLabelText('Save line · $150.00');

  expect(totalsBarSpy).toHaveBeenCalledTimes(0);
});
