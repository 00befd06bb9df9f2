import type { TermsClause, TermsSnapshot } from '../../../../shared/domain/entities/clause';
import type { Customer } from '../../../../shared/domain/entities/customer';
import { formatPaintDetails } from '../../../../shared/domain/lineItems';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import { useLiveRecords } from '../../../../shared/infrastructure/query/storeQueries';
import { useToast } from '../../../../shared/ui';
import { resolveServiceAddress } from '../../domain/editor/dependentFields';
import type { EditorLists } from '../../domain/editor/editorValues';
import { removeLine, restoreLine, saveLine } from '../../domain/editor/lineEdits';
import type { ParsedLineFields } from '../../domain/editor/lineFields';
import { findSectionIndex, putSection, type SectionGroup } from '../../domain/editor/sectionEdits';
import {
  addTerms,
  applyClauseSelection,
  restoreTerm,
  saveTerm,
  type TermFields,
} from '../../domain/editor/termsEdits';
import { saveRecentPaint } from '../../infrastructure/recentPaints';
import type { EditorState } from './useEditorState';

type ListsEdit = (lists: EditorLists) => EditorLists;

interface SheetActions {
  selectCustomer: (customer: Customer) => void;
  submitLine: (lineId: string, fields: ParsedLineFields) => void;
  deleteLine: (lineId: string) => void;
  addPreset: (added: SectionGroup & { terms: TermsSnapshot[] }) => void;
  replaceSection: (group: SectionGroup) => void;
  selectClauses: (clauses: TermsClause[]) => void;
  submitTerm: (index: number, fields: TermFields) => void;
  removeTerm: (index: number) => void;
}

function createTermsEdit(editTerms: (terms: TermsSnapshot[]) => TermsSnapshot[]): ListsEdit {
  return lists => ({ ...lists, terms: editTerms(lists.terms) });
}

/** Each action applies a sheet's result and closes the sheet. */
export function useSheetActions({ form, values, setLists, setSheet }: EditorState): SheetActions {
  const { store } = useDependencies();
  const { showToast, showError } = useToast();
  const { data: library = [] } = useLiveRecords('clauses');
  const { data: customers = [] } = useLiveRecords('customers');

  function applyEdit(edit: ListsEdit): void {
    setLists(edit);
    setSheet(null);
  }

  function offerUndo(message: string, undoEdit: ListsEdit): void {
    showToast(message, { action: { label: 'Undo', onPress: () => setLists(undoEdit) } });
  }

  return {
    selectCustomer(customer) {
      const { customerId, serviceAddress } = values.fields;
      const previousCustomer = customers.find(({ id }) => id === customerId) ?? null;
      form.setValue(
        'serviceAddress',
        resolveServiceAddress(serviceAddress, previousCustomer, customer),
      );
      form.setValue('customerId', customer.id);
      setSheet(null);
    },
    submitLine(lineId, fields) {
      applyEdit(lists => saveLine(lists, lineId, fields));
      if (fields.kind === 'paint' && formatPaintDetails(fields) !== '') {
        saveRecentPaint(store, fields).catch(error =>
          showError(error, "This paint couldn't be added to your recent paints."),
        );
      }
    },
    deleteLine(lineId) {
      const index = values.lists.lineItems.findIndex(line => line.id === lineId);
      const line = values.lists.lineItems[index];
      if (line) {
        applyEdit(lists => removeLine(lists, lineId));
        offerUndo('Line deleted', lists => restoreLine(lists, line, index));
      }
    },
    addPreset({ terms, ...group }) {
      applyEdit(lists => ({
        ...putSection(lists, group, lists.sections.length),
        terms: addTerms(lists.terms, terms),
      }));
      showToast(`Added ${group.section.name}`);
    },
    replaceSection(group) {
      applyEdit(lists => putSection(lists, group, findSectionIndex(lists, group.section.id)));
    },
    selectClauses(clauses) {
      applyEdit(createTermsEdit(terms => applyClauseSelection(terms, clauses, library)));
    },
    submitTerm(index, fields) {
      applyEdit(createTermsEdit(terms => saveTerm(terms, index, fields)));
    },
    removeTerm(index) {
      const term = values.lists.terms[index];
      if (term) {
        applyEdit(createTermsEdit(terms => terms.filter(other => other !== term)));
        offerUndo(
          'Clause removed',
          createTermsEdit(terms => restoreTerm(terms, term, index)),
        );
      }
    },
  };
}
