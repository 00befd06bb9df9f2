import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormTextField, Sheet } from '../../../../shared/ui';
import { sectionNameSchema } from '../../domain/editor/sectionEdits';

interface RenameSectionSheetProps {
  name: string;
  onRename: (name: string) => void;
  onClose: () => void;
}

export function RenameSectionSheet(props: RenameSectionSheetProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: props.name },
    resolver: zodResolver(sectionNameSchema),
  });
  const submitName = handleSubmit(({ name }) => props.onRename(name));
  return (
    <Sheet
      title="Rename section"
      hasUnsavedChanges={formState.isDirty}
      onClose={props.onClose}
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
