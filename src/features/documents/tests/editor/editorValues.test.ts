import { buildContent, buildCustomer } from '../../../../../test/support/builders';
import { inferAdjustmentType, resolveServiceAddress } from '../../domain/editor/dependentFields';
import { createEditorValues, parseEditorValues } from '../../domain/editor/editorValues';

test.each(['en-US', 'de-DE'])('content is unchanged by a round trip in locale %s', locale => {
  const content = buildContent({ taxRate: 8.875, discount: 1250.5 });

  expect(parseEditorValues(createEditorValues(content, locale), locale)).toEqual(content);
});

test('a fractional discount is invalid in a currency without a minor unit', () => {
  const values = createEditorValues(buildContent({ currency: 'JPY', discount: 10.5 }), 'en-US');

  expect(parseEditorValues(values, 'en-US')).toBeNull();
});

test.each([
  ['10%', 'amount', 'percent'],
  ['$50', 'percent', 'amount'],
  ['50', 'percent', 'percent'],
] as const)('the text %s in type %s gives type %s', (text, currentType, expectedType) => {
  expect(inferAdjustmentType(text, '$', currentType)).toBe(expectedType);
});

test.each([
  ['', '2 Elm Street'],
  ['1 Oak Street', '2 Elm Street'],
  ['18 Alder Court', '18 Alder Court'],
])('the service address "%s" becomes "%s" when the customer changes', (address, expected) => {
  const previousCustomer = buildCustomer({ billingAddress: '1 Oak Street' });
  const nextCustomer = buildCustomer({ billingAddress: '2 Elm Street' });

  expect(resolveServiceAddress(address, previousCustomer, nextCustomer)).toBe(expected);
});
