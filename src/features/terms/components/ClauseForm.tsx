import { zodResolver } from '@hookform/resolvers/zod';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { CLAUSE_TOPICS, type TermsClause } from '../../../shared/domain/entities/clause';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import {
  Button,
  FormSelectField,
  FormTextField,
  IconButton,
  Screen,
  useAction,
  useDialog,
  useUnsavedChangesGuard,
} from '../../../shared/ui';
import { BUILT_IN_CLAUSES } from '../domain/builtInClauses';
import { clauseFormSchema, type ClauseFormValues } from '../domain/clauseForm';
import { TOPIC_LABELS } from '../domain/topics';

const TOPIC_OPTIONS = CLAUSE_TOPICS.map(topic => ({ value: topic, label: TOPIC_LABELS[topic] }));

function toFormValues({ topic, title, body }: TermsClause): ClauseFormValues {
  return { topic, title, body };
}

export function ClauseForm({
  clause,
  isNew,
}: {
  clause: TermsClause;
  isNew: boolean;
}): ReactElement {
  const { store } = useDependencies();
  const { confirm } = useDialog();
  const runAction = useAction();
  const [initialClause] = useState(clause);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(clauseFormSchema),
    defaultValues: toFormValues(initialClause),
  });
  const { leaveScreen } = useUnsavedChangesGuard(formState.isDirty);
  const original = BUILT_IN_CLAUSES.find(({ id }) => id === clause.id);
  const isEditedBuiltIn =
    original && (original.title !== clause.title || original.body !== clause.body);

  async function saveAndLeave(changes: Partial<TermsClause>, message: string): Promise<void> {
    if (await runAction(() => store.saveChanges('clauses', initialClause, changes), message)) {
      leaveScreen();
    }
  }

  async function deleteClause(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this clause?',
      message: 'Presets stop adding it. Documents that already have it keep their copy.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveAndLeave({ deleted: true }, 'Clause deleted');
    }
  }

  return (
    <Screen
      title={isNew ? 'New clause' : 'Edit clause'}
      actions={
        !isNew && (
          <IconButton
            icon={Trash}
            label="Delete clause"
            variant="destructive"
            onPress={deleteClause}
          />
        )
      }
      bottomBar={
        <Button
          label="Save clause"
          onPress={handleSubmit(values => saveAndLeave(values, 'Clause saved'))}
        />
      }
    >
      <FormSelectField control={control} name="topic" label="Topic" options={TOPIC_OPTIONS} />
      <FormTextField control={control} name="title" label="Title" />
      <FormTextField
        control={control}
        name="body"
        label="Wording"
        hint="Documents you've already made keep the wording they have."
        multiline
        inputStyle={styles.body}
      />
      {isEditedBuiltIn && (
        <Button
          label="Use the original wording"
          variant="ghost"
          icon={RotateCcw}
          onPress={() => reset(toFormValues(original), { keepDefaultValues: true })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 200 } });
