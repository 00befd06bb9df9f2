import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormDecimalField, QueryView, StepperField, Text } from '..';
import { UserFacingError } from '../../domain/errors';
import { renderUi } from './renderUi';

describe('Button', () => {
  test('ignores a second press while onPress is pending', () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    renderUi(<Button label="Save" onPress={onPress} />);
    const button = screen.getByRole('button', { name: 'Save' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('is enabled again after onPress resolves', async () => {
    renderUi(<Button label="Save" onPress={() => Promise.resolve()} />);

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('Text', () => {
  test.each(['body', 'amount'] as const)('%s keeps its style identity across renders', variant => {
    renderUi(<Text variant={variant}>12</Text>);
    const { style } = screen.getByText('12').props;

    screen.rerender(<Text variant={variant}>13</Text>);

    expect(screen.getByText('13').props.style).toBe(style);
  });
});

describe('StepperField', () => {
  test.each([
    ['2', 'Increase Coats', '3'],
    ['2', 'Decrease Coats', '1'],
    ['', 'Increase Coats', '1'],
    ['40', 'Decrease Coats', '5'],
  ])('with value "%s", %s gives "%s"', (value, buttonName, expected) => {
    const onChange = jest.fn();
    renderUi(<StepperField label="Coats" min={1} max={5} value={value} onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: buttonName }));

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

describe('FormDecimalField', () => {
  const schema = z.object({ price: z.string().min(1, 'Enter a price.').transform(Number) });

  function PriceForm({ onSave }: { onSave: (values: { price: number }) => void }) {
    const form = useForm({ resolver: zodResolver(schema), defaultValues: { price: '' } });
    return (
      <>
        <FormDecimalField control={form.control} name="price" label="Price" />
        <Button label="Save" onPress={form.handleSubmit(values => onSave(values))} />
      </>
    );
  }

  test('shows the validation error as an alert', async () => {
    renderUi(<PriceForm onSave={jest.fn()} />);

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a price.');
  });

  test('submits the parsed value', async () => {
    const onSave = jest.fn();
    renderUi(<PriceForm onSave={onSave} />);

    fireEvent.changeText(screen.getByLabelText('Price'), '12.5');
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

    expect(onSave).toHaveBeenCalledWith({ price: 12.5 });
  });
});

describe('QueryView', () => {
  const error = new UserFacingError('readRecord: not found', 'This quote was deleted.');

  function renderFailedQuery(data: string | undefined) {
    renderUi(
      <QueryView query={{ data, error, refetch: jest.fn() }}>
        {text => <Text>{text}</Text>}
      </QueryView>,
    );
  }

  test("shows the error's user message when there is no data", () => {
    renderFailedQuery(undefined);

    expect(screen.getByText('This quote was deleted.')).toBeOnTheScreen();
  });

  test('keeps loaded data when a refetch fails', () => {
    renderFailedQuery('Q-0042');

    expect(screen.getByText('Q-0042')).toBeOnTheScreen();
  });
});
