import type { ReactElement } from 'react';
import type { Rates } from '../../../../shared/domain/entities/rates';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { CustomerPickerSheet } from '../../../customers';
import { MeasureAgainSheet } from '../../../estimating';
import { AddFromPresetSheet, SaveAsPresetSheet } from '../../../presets';
import { ClausePickerSheet } from '../../../terms';
import { parseNumberFields } from '../../domain/editor/editorValues';
import type { EditorState } from '../../hooks/editor/useEditorState';
import { useSheetActions } from '../../hooks/editor/useSheetActions';
import { LineItemSheet } from './LineItemSheet';
import { RenameSectionSheet } from './RenameSectionSheet';
import { TermSheet } from './TermSheet';

interface EditorSheetsProps {
  documentId: string;
  state: EditorState;
  rates: Rates;
}

/** Renders the sheet that `state.sheet` names. */
export function EditorSheets({ documentId, state, rates }: EditorSheetsProps): ReactElement | null {
  const { sheet, setSheet, values } = state;
  const { lists } = values;
  const { currency } = values.fields;
  const { locale } = useDependencies();
  const actions = useSheetActions(state, documentId);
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
          rates={rates}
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
    case 'renameSection': {
      const { section, lineItems } = sheet.group;
      return (
        <RenameSectionSheet
          name={section.name}
          onRename={name => actions.replaceSection({ section: { ...section, name }, lineItems })}
          onClose={closeSheet}
        />
      );
    }
  }
}
