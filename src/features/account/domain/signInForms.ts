import { z } from 'zod';
import { optionalEmailField } from '../../../shared/domain/formFields';

export const CODE_LENGTH = 8;

export const emailFormSchema = z.object({
  email: optionalEmailField
    .refine(email => email !== '', 'Enter your e-mail address.')
    .transform(email => email.toLowerCase()),
});

/** Accepts a code pasted with spaces, a dash or the words around it. */
export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export const codeFormSchema = z.object({
  code: z
    .string()
    .transform(extractDigits)
    .refine(
      code => code.length === CODE_LENGTH,
      `Enter the ${CODE_LENGTH} digits from the e-mail.`,
    ),
});
