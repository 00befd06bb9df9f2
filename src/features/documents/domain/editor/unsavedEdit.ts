import { dequal } from 'dequal';
import { z } from 'zod';
import { customerSchema } from '../../../../shared/domain/entities/customer';
import { documentContentSchema, type Document } from '../../../../shared/domain/entities/document';
import { timestampSchema } from '../../../../shared/domain/entities/entity';
import {
  measurementFieldsSchema,
  presetDraftSchema,
} from '../../../../shared/domain/measurement/measurementDraft';
import { copyContent } from '../createDocument';
import { editorValuesSchema, parseEditorValues } from './editorValues';
import { lineFieldsSchema } from './lineFields';
import { sectionFieldsSchema } from './sectionEdits';
import { termFieldsSchema } from './termsEdits';

const lineDraftSchema = z.object({
  type: z.literal('line'),
  lineId: z.string(),
  initialFields: lineFieldsSchema,
  fields: lineFieldsSchema,
});

const termDraftSchema = z.object({
  type: z.literal('term'),
  index: z.int(),
  initialFields: termFieldsSchema,
  fields: termFieldsSchema,
});

const sectionDraftSchema = z.object({
  type: z.literal('renameSection'),
  sectionId: z.string(),
  initialFields: sectionFieldsSchema,
  fields: sectionFieldsSchema,
});

const sheetDraftSchema = z.discriminatedUnion('type', [
  lineDraftSchema,
  termDraftSchema,
  sectionDraftSchema,
  presetDraftSchema.extend({ type: z.literal('addFromPreset') }),
  z.object({
    type: z.literal('measureSection'),
    group: z.object({
      section: documentContentSchema.shape.sections.element,
      lineItems: documentContentSchema.shape.lineItems,
    }),
    fields: measurementFieldsSchema.optional(),
  }),
  z.object({
    type: z.literal('customerPicker'),
    fields: customerSchema
      .pick({ name: true, billingAddress: true, phone: true, email: true })
      .optional(),
  }),
]);

export const unsavedEditSchema = z.object({
  documentId: z.string(),
  kind: z.enum(['quote', 'estimate', 'invoice']),
  /** The `updatedAt` of the saved document that the edit started from, or `null` without one. */
  baseUpdatedAt: timestampSchema.nullable().default(null),
  values: editorValuesSchema,
  /** What was typed in the open sheet, or `null` when no sheet had changes. */
  sheetDraft: sheetDraftSchema.nullable(),
});

export type LineDraft = z.infer<typeof lineDraftSchema>;
export type TermDraft = z.infer<typeof termDraftSchema>;
export type SectionDraft = z.infer<typeof sectionDraftSchema>;
export type SheetDraft = z.infer<typeof sheetDraftSchema>;
export type UnsavedEdit = z.infer<typeof unsavedEditSchema>;

export function isDraftDirty(draft: SheetDraft): boolean {
  switch (draft.type) {
    case 'line':
    case 'term':
    case 'renameSection':
      return !dequal(draft.fields, draft.initialFields);
    case 'addFromPreset':
      return draft.presetId !== undefined;
    case 'measureSection':
    case 'customerPicker':
      return draft.fields !== undefined;
  }
}

export function isEditSaved(edit: UnsavedEdit, document: Document, locale: string): boolean {
  return (
    edit.sheetDraft === null &&
    dequal(parseEditorValues(edit.values, locale), copyContent(document))
  );
}
