import { z } from 'zod';
import { optionalEmailField } from '../../../shared/domain/formFields';

export const CODE_LENGTH = 8;
export const SEND_FAILURE_MESSAGE = "The code couldn't be sent. Try again.";

const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

export const emailFormSchema = z.object({
  email: optionalEmailField
    .refine(email => email !== '', 'Enter your e-mail address.')
    .transform(email => email.toLowerCase()),
});

/** Accepts a code pasted with spaces, a dash or the sentences around it. */
export function extractCode(text: string): string {
  return text.match(WHOLE_CODE_PATTERN)?.[0] ?? text.replace(/\D/g, '');
}

export const codeFormSchema = z.object({
  code: z
    .string()
    .transform(extractCode)
    .refine(
      code => code.length === CODE_LENGTH,
      `Enter the ${CODE_LENGTH} digits from the e-mail.`,
    ),
});
