import type { ReactElement } from 'react';
import { Button, TextInput, View } from 'react-native';
import type { DatePickerProps } from '../../src/shared/infrastructure/services';

/** A test picks a date by changing the text of "<label> picker" to `YYYY-MM-DD`. */
export function FakeDatePicker({
  label,
  value,
  onChange,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <View>
      <TextInput accessibilityLabel={`${label} picker`} value={value} onChangeText={onChange} />
      <Button title="Dismiss date picker" onPress={onDismiss} />
    </View>
  );
}
