import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getUserMessage } from '../../../shared/domain/errors';
import { hasErrorCode } from '../../../shared/infrastructure/api/ApiError';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { Button, Notice, Screen, TextField } from '../../../shared/ui';
import type { CodeRequest } from '../application/requestCode';
import { signIn } from '../application/signIn';
import { CODE_LENGTH, codeFormSchema, extractDigits } from '../domain/signInForms';
import { ResendButton } from './ResendButton';
import { SignInHeading } from './SignInHeading';

interface CodeStepProps {
  request: CodeRequest;
  onCodeRequested: (request: CodeRequest) => void;
  onChangeEmail: () => void;
  onSignedIn: () => void;
}

export function CodeStep({
  request,
  onCodeRequested,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps): ReactElement {
  const dependencies = useDependencies();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (code: string) => signIn(dependencies, request.email, code),
  });
  const submit = handleSubmit(({ code }) => isPending || mutate(code, { onSuccess: onSignedIn }));
  const failureMessage = error ? getUserMessage(error, "Couldn't sign in. Try again.") : undefined;
  const isCodeRefused =
    hasErrorCode(error, 'invalid_code') || hasErrorCode(error, 'too_many_attempts');

  function handleCodeChange(text: string): void {
    const code = extractDigits(text);
    if (isPending || code === field.value) {
      return;
    }
    reset();
    field.onChange(code);
    if (code.length === CODE_LENGTH) {
      void submit();
    }
  }

  return (
    <Screen
      onBack={onChangeEmail}
      bottomBar={<Button label="Sign in" onPress={submit} isLoading={isPending} />}
    >
      <SignInHeading
        title="Check your e-mail"
        message={`Enter the ${CODE_LENGTH}-digit code we sent to ${request.email}.`}
      />
      {request.isRateLimited && (
        <Notice message="No new code was sent, because one was asked for a short while ago. Use the newest e-mail, or send another when the countdown ends." />
      )}
      <TextField
        ref={field.ref}
        label="Code"
        value={field.value}
        onChange={handleCodeChange}
        onSubmit={submit}
        error={isCodeRefused ? failureMessage : fieldState.error?.message}
        hint="It works for 10 minutes. Not there? Look in your spam folder."
        placeholder={'•'.repeat(CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        inputStyle={styles.code}
      />
      {failureMessage && !isCodeRefused ? <Notice tone="error" message={failureMessage} /> : null}
      <ResendButton request={request} onCodeRequested={onCodeRequested} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontSize: 26,
    fontVariant: ['tabular-nums'],
    letterSpacing: 6,
    textAlign: 'center',
  },
});
