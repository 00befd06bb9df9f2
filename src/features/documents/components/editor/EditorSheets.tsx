import type { ReactElement } from 'react';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { CustomerPickerSheet } from '../../../customers';
import { MeasureAgainSheet } from '../../../estimating';
import { AddFromPresetSheet, SaveAsPresetSheet } from '../../../presets';
import { ClausePickerSheet } from '../../../terms';
import { parseNumberFields } from '../../domain/editor/editorValues';
import type { EditorSheet, EditorState } from '../../hooks/editor/useEditorState';
import { useSheetActions } from '../../hooks/editor/useSheetActions';
import type { EditorSession } from '../../infrastructure/loadEditorSession';
import { LineItemSheet } from './LineItemSheet';
import { RenameSectionSheet } from './RenameSectionSheet';
import { TermSheet } from './TermSheet';

interface EditorSheetsProps {
  session: EditorSession;
  state: EditorState;
  sheet: EditorSheet | null;
}

export function EditorSheets({ session, state, sheet }: EditorSheetsProps): ReactElement | null {
  const { setSheet, values } = state;
  const { lists } = values;
  const { currency } = values.fields;
  const { locale } = useDependencies();
  const actions = useSheetActions(state, session.documentId);
  const closeSheet = (): void => setSheet(null);

  switch (sheet?.type) {
    case undefined:
      return null;
    case 'line':
      return (
        <LineItemSheet
          draft={sheet}
          lists={lists}
          currency={currency}
          rates={session.rates}
          onChange={fields => setSheet(current => current && { ...sheet, fields })}
          onSave={fields => actions.submitLine(sheet.lineId, fields)}
          onDelete={() => actions.deleteLine(sheet.lineId)}
          onClose={closeSheet}
        />
      );
    case 'term':
      return (
        <TermSheet
          draft={sheet}
          isNew={sheet.index >= lists.terms.length}
          onChange={fields => setSheet(current => current && { ...sheet, fields })}
          onSave={fields => actions.submitTerm(sheet.index, fields)}
          onRemove={() => actions.removeTerm(sheet.index)}
          onClose={closeSheet}
        />
      );
    case 'customerPicker':
      return (
        <CustomerPickerSheet
          draftFields={sheet.fields}
          onFieldsChange={fields => setSheet(current => current && { ...sheet, fields })}
          onSelect={actions.selectCustomer}
          onClose={closeSheet}
        />
      );
    case 'clausePicker':
      return (
        <ClausePickerSheet
          selectedClauseIds={lists.terms.flatMap(term => term.clauseId ?? [])}
          onConfirm={actions.selectClauses}
          onClose={closeSheet}
        />
      );
    case 'addFromPreset':
      return (
        <AddFromPresetSheet
          currency={currency}
          existingSectionNames={lists.sections.map(section => section.name)}
          draft={sheet}
          onDraftChange={changes => setSheet(current => current && { ...sheet, ...changes })}
          onAdd={actions.addPreset}
          onClose={closeSheet}
        />
      );
    case 'saveAsPreset':
      return (
        <SaveAsPresetSheet
          content={{ ...values.fields, ...parseNumberFields(values.fields, locale), ...lists }}
          onClose={closeSheet}
        />
      );
    case 'measureSection':
      return (
        <MeasureAgainSheet
          value={sheet.group}
          currency={currency}
          draftFields={sheet.fields}
          onFieldsChange={fields => setSheet(current => current && { ...sheet, fields })}
          onApply={actions.replaceSection}
          onClose={closeSheet}
        />
      );
    case 'renameSection':
      return (
        <RenameSectionSheet
          draft={sheet}
          onChange={fields => setSheet(current => current && { ...sheet, fields })}
          onSave={({ name }) => actions.submitSectionName(sheet.sectionId, name)}
          onClose={closeSheet}
        />
      );
  }
}
