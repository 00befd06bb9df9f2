import type { ReactElement } from 'react';
import { Button, FormTextField, Sheet } from '../../../../shared/ui';
import { validSectionSchema, type SectionFields } from '../../domain/editor/sectionEdits';
import { isDraftDirty, type SectionDraft } from '../../domain/editor/unsavedEdit';
import { useDraftForm } from '../../hooks/editor/useDraftForm';

interface RenameSectionSheetProps {
  draft: SectionDraft;
  onChange: (fields: SectionFields) => void;
  onSave: (fields: SectionFields) => void;
  onClose: () => void;
}

export function RenameSectionSheet(props: RenameSectionSheetProps): ReactElement {
  const { draft, onChange, onSave, onClose } = props;
  const { control, handleSubmit } = useDraftForm(validSectionSchema, draft.fields, onChange);
  const submitName = handleSubmit(onSave);
  return (
    <Sheet
      title="Rename section"
      hasUnsavedChanges={isDraftDirty(draft)}
      onClose={onClose}
      footer={<Button label="Save name" onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        onSubmit={submitName}
      />
    </Sheet>
  );
}
