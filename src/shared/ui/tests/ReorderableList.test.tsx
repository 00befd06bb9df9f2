import { fireEvent, screen } from '@testing-library/react-native';
import { ReorderableList, Text } from '..';
import { renderUi } from './renderUi';

const ITEMS = ['Prep', 'Walls', 'Trim'];

function createList({
  items = ITEMS,
  onReorder = jest.fn(),
  renderItem = (item: string) => <Text>{item}</Text>,
}) {
  return (
    <ReorderableList
      items={items}
      getKey={item => item}
      getLabel={item => item}
      renderItem={renderItem}
      onReorder={onReorder}
    />
  );
}

test.each([
  ['moveUp', ['Walls', 'Prep', 'Trim']],
  ['moveDown', ['Prep', 'Trim', 'Walls']],
])('the %s accessibility action moves a row by one index', (actionName, expected) => {
  const onReorder = jest.fn();
  renderUi(createList({ onReorder }));

  fireEvent(screen.getByLabelText('Reorder Walls'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onReorder).toHaveBeenCalledWith(expected);
});

test('the first row offers only Move down', () => {
  renderUi(createList({}));

  expect(screen.getByLabelText('Reorder Prep')).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
});

test('replacing one item renders only that row', () => {
  const renderItem = jest.fn((item: string) => <Text>{item}</Text>);
  renderUi(createList({ renderItem }));
  renderItem.mockClear();

  screen.rerender(createList({ renderItem, items: ['Prep', 'Ceiling', 'Trim'] }));

  expect(renderItem.mock.calls).toEqual([['Ceiling']]);
});
