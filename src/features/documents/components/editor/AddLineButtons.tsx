import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { FieldAnchor, Button, Columns, FieldError, Text } from '../../../../shared/ui';
import type { FieldHandle } from '../../../../shared/ui/forms/Field';

interface AddLineButtonsProps {
  ref: Ref<FieldHandle>;
  isEmpty: boolean;
  error: string | undefined;
  onAddFromPreset: () => void;
  onAddLine: () => void;
}

export function AddLineButtons(props: AddLineButtonsProps): ReactElement {
  const { ref, isEmpty, error, onAddFromPreset, onAddLine } = props;
  return (
    <FieldAnchor ref={ref} className="gap-3">
      {isEmpty && (
        <View className="items-center gap-1 rounded-2xl border border-dashed border-handle px-5 py-5">
          <Text variant="bodyStrong">No lines yet</Text>
          <Text variant="secondary" className="text-center">
            Pick a preset and measure, and the hours, paint and prices follow.
          </Text>
        </View>
      )}
      <FieldError message={error} />
      <Columns minColumnWidth={164}>
        <Button
          label="Add from preset"
          icon={PaintRoller}
          variant="tonal"
          size="compact"
          onPress={onAddFromPreset}
        />
        <Button label="Add line" icon={Plus} variant="tonal" size="compact" onPress={onAddLine} />
      </Columns>
    </FieldAnchor>
  );
}
