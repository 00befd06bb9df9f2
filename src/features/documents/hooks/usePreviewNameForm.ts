import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';
import { textField } from '../../../shared/domain/formFields';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useAction } from '../../../shared/ui';
import { saveBusinessName } from '../../pdf';

const nameFormSchema = z.object({ name: textField.min(1, 'Enter your business name.') });

interface NameForm {
  control: Control<z.infer<typeof nameFormSchema>>;
  submitName: () => Promise<unknown>;
}

export function usePreviewNameForm(): NameForm {
  const dependencies = useDependencies();
  const runAction = useAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: '' },
  });
  const submitName = handleSubmit(({ name }) =>
    runAction(() => saveBusinessName(dependencies, name)),
  );
  return { control, submitName: () => submitName() };
}
