import { screen } from '@testing-library/react-native';
import { pressLabel, typeInto } from '../../../../test/support/screenDriver';
import { renderUi } from '../../../shared/ui/tests/renderUi';
import { CurrencyField } from '../components/CurrencyField';

test.each([
  ['usd', ['USD · US Dollar']],
  ['dollar canad', ['CAD · Canadian Dollar']],
  ['ves bolivar', ['VES · Bolívar Soberano']],
  ["pa'anga", ['TOP · Pa’anga']],
  ['xau', []],
  ['usn', []],
])('the search "%s" lists %j', async (query, expectedLabels) => {
  renderUi(<CurrencyField value="EUR" onChange={jest.fn()} />);
  await pressLabel('Currency');

  await typeInto('Search', query);

  expect(screen.queryAllByText(/ · /).map(text => text.props.children)).toEqual(expectedLabels);
});
