import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DialogDatePicker } from '../DialogDatePicker';
import { InlineDatePicker } from '../InlineDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = { label: 'Due date', value: '2027-03-10', onChange: jest.fn(), onDismiss: jest.fn() };

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe('InlineDatePicker', () => {
  test('shows local midnight of the value', () => {
    render(<InlineDatePicker {...props} />);

    expect(screen.getByLabelText('Due date')).toHaveProp('value', new Date(2027, 2, 10));
  });

  test.each([0, 23])('reports the local day of a selection at hour %i', hour => {
    render(<InlineDatePicker {...props} />);

    fireEvent(screen.getByLabelText('Due date'), 'valueChange', {}, new Date(2027, 2, 14, hour));

    expect(props.onChange).toHaveBeenCalledWith('2027-03-14');
  });
});

describe('DialogDatePicker', () => {
  test('opens at local midnight of the value', () => {
    render(<DialogDatePicker {...props} />);

    expect(getDialogOptions().value).toEqual(new Date(2027, 2, 10));
  });

  test('does not reopen when a callback changes', () => {
    render(<DialogDatePicker {...props} />);

    screen.rerender(<DialogDatePicker {...props} onChange={jest.fn()} />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports the local day to the latest onChange', () => {
    const latestOnChange = jest.fn();
    render(<DialogDatePicker {...props} />);
    screen.rerender(<DialogDatePicker {...props} onChange={latestOnChange} />);

    getDialogOptions().onValueChange({}, new Date(2027, 2, 14, 23));

    expect(latestOnChange).toHaveBeenCalledWith('2027-03-14');
  });

  test('reports a dismissal', () => {
    render(<DialogDatePicker {...props} />);

    getDialogOptions().onDismiss();

    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes on unmount', () => {
    render(<DialogDatePicker {...props} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
