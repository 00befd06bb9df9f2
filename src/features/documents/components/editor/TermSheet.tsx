import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, FormTextField, IconButton, Sheet } from '../../../../shared/ui';
import { validTermSchema, type TermFields } from '../../domain/editor/termsEdits';
import { isDraftDirty, type TermDraft } from '../../domain/editor/unsavedEdit';
import { useDraftForm } from '../../hooks/editor/useDraftForm';

interface TermSheetProps {
  draft: TermDraft;
  isNew: boolean;
  onChange: (fields: TermFields) => void;
  onSave: (fields: TermFields) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function TermSheet(props: TermSheetProps): ReactElement {
  const { draft, isNew, onChange, onSave, onRemove, onClose } = props;
  const { control, handleSubmit } = useDraftForm(validTermSchema, draft.fields, onChange);
  return (
    <Sheet
      title={isNew ? 'New clause' : 'Edit clause'}
      subtitle="For this job only"
      hasUnsavedChanges={isDraftDirty(draft)}
      onClose={onClose}
      headerAction={
        !isNew && (
          <IconButton icon={Trash} label="Remove clause" variant="destructive" onPress={onRemove} />
        )
      }
      footer={<Button label="Save clause" onPress={handleSubmit(onSave)} />}
    >
      <FormTextField control={control} name="title" label="Title" />
      <FormTextField
        control={control}
        name="body"
        label="Wording"
        multiline
        inputStyle={styles.body}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180 } });
