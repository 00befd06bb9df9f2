import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Notice, TextField } from '../../../shared/ui';
import type { CodeRequest } from '../application/requestCode';
import { CODE_LENGTH } from '../domain/signInForms';
import type { CodeForm } from '../hooks/useCodeForm';
import { ResendButton } from './ResendButton';
import { SignInHeading } from './SignInHeading';

interface CodeStepProps {
  form: CodeForm;
  request: CodeRequest;
  onCodeRequested: (request: CodeRequest) => void;
}

export function CodeStep({ form, request, onCodeRequested }: CodeStepProps): ReactElement {
  return (
    <>
      <SignInHeading
        title="Check your e-mail"
        message={`Enter the ${CODE_LENGTH}-digit code we sent to ${request.email}.`}
      />
      {request.isRateLimited && (
        <Notice message="No new code was sent, because one was asked for a short while ago. Use the newest e-mail, or send another when the countdown ends." />
      )}
      <TextField
        ref={form.fieldRef}
        label="Code"
        value={form.code}
        onChange={form.changeCode}
        onSubmit={form.submitForm}
        error={form.fieldError}
        hint="It works for 10 minutes. Not there? Look in your spam folder."
        placeholder={'•'.repeat(CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        inputStyle={styles.code}
      />
      {form.requestError ? <Notice tone="error" message={form.requestError} /> : null}
      <ResendButton request={request} onCodeRequested={onCodeRequested} />
    </>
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
