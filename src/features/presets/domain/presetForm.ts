import { z } from 'zod';
import { presetSchema } from '../../../shared/domain/entities/preset';
import { textField } from '../../../shared/domain/formFields';
import { MAX_LINE_COUNT } from '../../../shared/domain/limits';

export const presetNameSchema = z.object({
  name: textField.min(1, 'Give this preset a name.'),
  category: presetSchema.shape.category,
});

export const presetFormSchema = presetSchema.extend({
  ...presetNameSchema.shape,
  items: presetSchema.shape.items
    .min(1, 'Add at least one line.')
    .max(MAX_LINE_COUNT, `A preset can have ${MAX_LINE_COUNT} lines at most.`),
  workUnitLabel: textField.min(1, 'Say what you count, such as Shutters.'),
});
