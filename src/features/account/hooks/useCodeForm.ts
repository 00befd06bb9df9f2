import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm, type RefCallBack } from 'react-hook-form';
import { getUserMessage } from '../../../shared/domain/errors';
import { hasErrorCode } from '../../../shared/infrastructure/api/ApiError';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { signIn } from '../application/signIn';
import { CODE_LENGTH, codeFormSchema, extractCode } from '../domain/signInForms';

export interface CodeForm {
  code: string;
  fieldRef: RefCallBack;
  fieldError: string | undefined;
  /** A failure that the code did not cause. */
  requestError: string | undefined;
  isPending: boolean;
  /** Submits as soon as `text` holds a complete code. */
  changeCode: (text: string) => void;
  clearCode: () => void;
  submitForm: () => Promise<void>;
}

export function useCodeForm(email: string, onSignedIn: () => void): CodeForm {
  const dependencies = useDependencies();
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (code: string) => signIn(dependencies, email, code),
  });
  const submitForm = form.handleSubmit(({ code }) => {
    if (!isPending) {
      mutate(code, { onSuccess: onSignedIn });
    }
  });
  const failureMessage = error ? getUserMessage(error, "Couldn't sign in. Try again.") : undefined;
  const isCodeRefused =
    hasErrorCode(error, 'invalid_code') || hasErrorCode(error, 'too_many_attempts');

  function changeCode(text: string): void {
    const code = extractCode(text);
    if (isPending || code === field.value) {
      return;
    }
    reset();
    field.onChange(code);
    if (code.length === CODE_LENGTH) {
      void submitForm();
    }
  }

  function clearCode(): void {
    reset();
    form.resetField('code');
  }

  return {
    code: field.value,
    fieldRef: field.ref,
    fieldError: isCodeRefused ? failureMessage : fieldState.error?.message,
    requestError: isCodeRefused ? undefined : failureMessage,
    isPending,
    changeCode,
    clearCode,
    submitForm,
  };
}
