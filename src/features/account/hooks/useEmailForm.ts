import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { getUserMessage } from '../../../shared/domain/errors';
import { hasErrorCode } from '../../../shared/infrastructure/api/ApiError';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { requestCode, type CodeRequest } from '../application/requestCode';
import { emailFormSchema, SEND_FAILURE_MESSAGE } from '../domain/signInForms';

export interface EmailForm {
  control: Control<{ email: string }>;
  isPending: boolean;
  /** A failure that the address did not cause. */
  requestError: string | undefined;
  submitForm: () => Promise<void>;
}

export function useEmailForm(
  defaultEmail: string,
  onCodeRequested: (request: CodeRequest) => void,
): EmailForm {
  const dependencies = useDependencies();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: defaultEmail },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (email: string) => requestCode(dependencies, email),
    onSuccess: onCodeRequested,
    onError: failure => {
      if (hasErrorCode(failure, 'validation_failed')) {
        setError('email', { message: "We can't send e-mail to this address. Check it for typos." });
      }
    },
  });

  return {
    control,
    isPending,
    requestError:
      error && !hasErrorCode(error, 'validation_failed')
        ? getUserMessage(error, SEND_FAILURE_MESSAGE)
        : undefined,
    submitForm: handleSubmit(({ email }) => {
      if (!isPending) {
        mutate(email);
      }
    }),
  };
}
