import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { getUserMessage } from '../../../shared/domain/errors';
import { hasErrorCode } from '../../../shared/infrastructure/api/ApiError';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { Button, FormTextField, Notice, Screen } from '../../../shared/ui';
import { requestCode, type CodeRequest } from '../application/requestCode';
import { CODE_LENGTH, emailFormSchema } from '../domain/signInForms';
import { SignInHeading } from './SignInHeading';

interface EmailStepProps {
  defaultEmail: string;
  onCodeRequested: (request: CodeRequest) => void;
}

export function EmailStep({ defaultEmail, onCodeRequested }: EmailStepProps): ReactElement {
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
  const submit = handleSubmit(({ email }) => isPending || mutate(email));

  return (
    <Screen bottomBar={<Button label="Send code" onPress={submit} isLoading={isPending} />}>
      <SignInHeading
        title="Sign in"
        message={`We'll e-mail you an ${CODE_LENGTH}-digit code. There's no password, and your first sign-in creates your account.`}
      />
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmit={submit}
      />
      {error && !hasErrorCode(error, 'validation_failed') ? (
        <Notice
          tone="error"
          message={getUserMessage(error, "The code couldn't be sent. Try again.")}
        />
      ) : null}
    </Screen>
  );
}
