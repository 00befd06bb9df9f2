import type { TermsClause, TermsSnapshot } from '../../../../shared/domain/entities/clause';
import type { Customer } from '../../../../shared/domain/entities/customer';
import { formatPaintDetails } from '../../../../shared/domain/lineItems';
import { useDependencies } from '../../../../shared/infrastructure/dependencies';
import {
  useLiveRecords,
  useLocalState,
} from '../../../../shared/infrastructure/query/storeQueries';
import { useToast } from '../../../../shared/ui';
import { resolveServiceAddress } from '../../domain/editor/dependentFields';
import type { EditorLists } from '../../domain/editor/editorValues';
import { removeLine, restoreLine, saveLine } from '../../domain/editor/lineEdits';
import type { ParsedLineFields } from '../../domain/editor/lineFields';
import {
  findSectionIndex,
  putSection,
  renameSection,
  type SectionGroup,
} from '../../domain/editor/sectionEdits';
import {
  addTerms,
  applyClauseSelection,
  restoreTerm,
  saveTerm,
  type TermFields,
} from '../../domain/editor/termsEdits';
import { saveRecentPaint } from '../../infrastructure/recentPaints';
import { getRemovedClausesState, saveRemovedClauses } from '../../infrastructure/removedClauses';
import type { EditorState } from './useEditorState';

type ListsEdit = (lists: EditorLists) => EditorLists;

interface SheetActions {
  selectCustomer: (customer: Customer) => void;
  submitLine: (lineId: string, fields: ParsedLineFields) => void;
  deleteLine: (lineId: string) => void;
  addPreset: (added: SectionGroup & { terms: TermsSnapshot[] }) => void;
  replaceSection: (group: SectionGroup) => void;
  submitSectionName: (sectionId: string, name: string) => void;
  selectClauses: (clauses: TermsClause[]) => void;
  submitTerm: (index: number, fields: TermFields) => void;
  removeTerm: (index: number) => void;
}

function createTermsEdit(editTerms: (terms: TermsSnapshot[]) => TermsSnapshot[]): ListsEdit {
  return lists => ({ ...lists, terms: editTerms(lists.terms) });
}

/** Each action applies a sheet's result and closes the sheet. */
export function useSheetActions(state: EditorState, documentId: string): SheetActions {
  const { form, values, setLists, setSheet } = state;
  const { store } = useDependencies();
  const { showToast, showError } = useToast();
  const { data: library = [] } = useLiveRecords('clauses');
  const { data: customers = [] } = useLiveRecords('customers');
  const { data: removedClauseIds = [] } = useLocalState(getRemovedClausesState(documentId));

  function applyEdit(edit: ListsEdit): void {
    setLists(edit);
    setSheet(null);
  }

  function offerUndo(message: string, undoEdit: ListsEdit): void {
    showToast(message, { action: { label: 'Undo', onPress: () => setLists(undoEdit) } });
  }

  function recordRemovedTerms(terms: TermsSnapshot[]): void {
    const clauseIds = terms.flatMap(term => term.clauseId ?? []);
    if (clauseIds.length > 0) {
      saveRemovedClauses(store, documentId, clauseIds).catch(error =>
        showError(error, 'The next preset may add this clause again.'),
      );
    }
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
      const addedTerms = terms.filter(term => !removedClauseIds.some(id => id === term.clauseId));
      applyEdit(lists => ({
        ...putSection(lists, group, lists.sections.length),
        terms: addTerms(lists.terms, addedTerms),
      }));
      showToast(`Added ${group.section.name}`);
    },
    replaceSection(group) {
      applyEdit(lists => putSection(lists, group, findSectionIndex(lists, group.section.id)));
    },
    submitSectionName(sectionId, name) {
      applyEdit(lists => renameSection(lists, sectionId, name));
    },
    selectClauses(clauses) {
      const terms = applyClauseSelection(values.lists.terms, clauses, library);
      recordRemovedTerms(values.lists.terms.filter(term => !terms.includes(term)));
      applyEdit(lists => ({ ...lists, terms }));
    },
    submitTerm(index, fields) {
      applyEdit(createTermsEdit(terms => saveTerm(terms, index, fields)));
    },
    removeTerm(index) {
      const term = values.lists.terms[index];
      if (term) {
        recordRemovedTerms([term]);
        applyEdit(createTermsEdit(terms => terms.filter(other => other !== term)));
        offerUndo(
          'Clause removed',
          createTermsEdit(terms => restoreTerm(terms, term, index)),
        );
      }
    },
  };
}
