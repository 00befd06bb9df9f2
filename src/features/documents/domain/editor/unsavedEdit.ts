import { dequal } from 'dequal';
import { z } from 'zod';
import type { Document } from '../../../../shared/domain/entities/document';
import { copyContent } from '../createDocument';
import { editorValuesSchema, parseEditorValues } from './editorValues';
import { lineFieldsSchema } from './lineFields';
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

export const unsavedEditSchema = z.object({
  documentId: z.string(),
  kind: z.enum(['quote', 'estimate', 'invoice']),
  values: editorValuesSchema,
  /** What was typed in the open sheet, or `null` when no sheet had changes. */
  sheetDraft: z.discriminatedUnion('type', [lineDraftSchema, termDraftSchema]).nullable(),
});

export type LineDraft = z.infer<typeof lineDraftSchema>;
export type TermDraft = z.infer<typeof termDraftSchema>;
export type SheetDraft = LineDraft | TermDraft;
export type UnsavedEdit = z.infer<typeof unsavedEditSchema>;

export function isDraftDirty(draft: SheetDraft): boolean {
  return !dequal(draft.fields, draft.initialFields);
}

export function isEditSaved(edit: UnsavedEdit, document: Document, locale: string): boolean {
  return (
    edit.sheetDraft === null &&
    dequal(parseEditorValues(edit.values, locale), copyContent(document))
  );
}
