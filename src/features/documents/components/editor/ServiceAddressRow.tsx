import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { formatAddressLine } from '../../../../shared/domain/text';
import { FieldAnchor, Button, FormTextField, Sheet } from '../../../../shared/ui';
import type { EditorForm } from '../../hooks/editor/useEditorState';
import { ValueCell } from './ValueCell';

export function ServiceAddressRow({ form }: { form: EditorForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'serviceAddress' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <FieldAnchor ref={field.ref}>
      <ValueCell
        label="Service address"
        value={formatAddressLine(field.value)}
        placeholder="Where is the job?"
        error={fieldState.error?.message}
        icon={MapPin}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title="Where is the job?"
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <FormTextField
            control={form.control}
            name="serviceAddress"
            label="Service address"
            hint="The customer's billing address doesn't change."
            autoCapitalize="words"
            textContentType="fullStreetAddress"
            autoFocus
            multiline
          />
        </Sheet>
      )}
    </FieldAnchor>
  );
}
