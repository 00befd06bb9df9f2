import type { ReactElement } from 'react';
import { FormTextField, Notice } from '../../../shared/ui';
import { CODE_LENGTH } from '../domain/signInForms';
import type { EmailForm } from '../hooks/useEmailForm';
import { SignInHeading } from './SignInHeading';

export function EmailStep({ form }: { form: EmailForm }): ReactElement {
  return (
    <>
      <SignInHeading
        title="Sign in"
        message={`We'll e-mail you an ${CODE_LENGTH}-digit code. There's no password, and your first sign-in creates your account.`}
      />
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmit={form.submitForm}
      />
      {form.requestError ? <Notice tone="error" message={form.requestError} /> : null}
    </>
  );
}
