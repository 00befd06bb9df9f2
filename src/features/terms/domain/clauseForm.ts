import { z } from 'zod';
import { CLAUSE_TOPICS } from '../../../shared/domain/entities/clause';
import { textField } from '../../../shared/domain/formFields';

export const clauseFormSchema = z.object({
  topic: z.enum(CLAUSE_TOPICS),
  title: textField.min(1, 'Give this clause a title.'),
  body: textField.min(1, 'Write what the customer should read.'),
});

export type ClauseFormValues = z.infer<typeof clauseFormSchema>;
