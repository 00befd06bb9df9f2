import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Screen, SelectField, Sheet, Text, useToast, useUnsavedChangesGuard } from '..';
import { renderUi } from './renderUi';

const UNIT_OPTIONS = [
  { value: 'gallon', label: 'Gallon' },
  { value: 'hour', label: 'Hour' },
];

async function pressControl(name: string, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

describe('Sheet', () => {
  function LineSheet() {
    const [isOpen, setIsOpen] = useState(true);
    const [unit, setUnit] = useState('gallon');
    return (
      <>
        <Text>Editor</Text>
        {isOpen && (
          <Sheet
            title="Edit line"
            hasUnsavedChanges={unit !== 'gallon'}
            onClose={() => setIsOpen(false)}
          >
            <SelectField label="Unit" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
          </Sheet>
        )}
      </>
    );
  }

  async function renderChangedSheet() {
    renderUi(<LineSheet />);
    await pressControl('Unit');
    await pressControl('Hour', 'radio');
  }

  test('hides the screen behind it from screen readers', () => {
    renderUi(<LineSheet />);

    expect(screen.queryByText('Editor')).toBeNull();
  });

  test('closes without a confirmation when nothing changed', async () => {
    renderUi(<LineSheet />);

    await pressControl('Close');

    expect(screen.getByText('Editor')).toBeOnTheScreen();
  });

  test('receives the choice made in a stacked sheet', async () => {
    await renderChangedSheet();

    expect(screen.getByRole('button', { name: 'Unit' })).toHaveAccessibilityValue({ text: 'Hour' });
  });

  test.each([
    ['Keep editing', 'Edit line'],
    ['Discard', 'Editor'],
  ])('with unsaved changes, Close and then %s shows "%s"', async (buttonName, expectedText) => {
    await renderChangedSheet();

    await pressControl('Close');
    await pressControl(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a toast', () => {
  function ToastAndSheet() {
    const { showToast } = useToast();
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Copy" onPress={() => showToast('Copied')} />
        <Button label="Edit" onPress={() => setIsOpen(true)} />
        {isOpen && (
          <Sheet title="Edit line" onClose={() => setIsOpen(false)}>
            <Button label="Save" onPress={() => showToast('Not saved')} />
          </Sheet>
        )}
      </>
    );
  }

  test('is hidden when a sheet opens', async () => {
    renderUi(<ToastAndSheet />);
    await pressControl('Copy');

    await pressControl('Edit');

    expect(screen.queryByText('Copied', { includeHiddenElements: true })).toBeNull();
  });

  test('is shown above a sheet that is already open', async () => {
    renderUi(<ToastAndSheet />);
    await pressControl('Edit');

    await pressControl('Save');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
});

describe('useUnsavedChangesGuard', () => {
  const Stack = createNativeStackNavigator();

  function ListScreen() {
    return <Text>List</Text>;
  }

  function FormScreen() {
    const { leaveScreen } = useUnsavedChangesGuard(true);
    return (
      <Screen title="Form">
        <Button label="Save" onPress={leaveScreen} />
      </Screen>
    );
  }

  function renderDirtyForm() {
    renderUi(
      <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Form" component={FormScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
  }

  test.each([
    ['Keep editing', 'Form'],
    ['Discard', 'List'],
  ])('Back and then %s shows "%s"', async (buttonName, expectedText) => {
    renderDirtyForm();

    await pressControl('Back');
    await pressControl(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("iOS's swipe back, which the native stack cancels and reports, asks first", async () => {
    renderDirtyForm();

    await act(async () =>
      fireEvent(screen.getByText('Form'), 'nativeDismissCancelled', {
        nativeEvent: { dismissCount: 1 },
      }),
    );

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('leaveScreen goes back without a confirmation', async () => {
    renderDirtyForm();

    await pressControl('Save');

    expect(screen.getByText('List')).toBeOnTheScreen();
  });
});
