import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { getDocumentTitle } from '../../../../shared/domain/documentStatus';
import {
  FormTextField,
  IconButton,
  Notice,
  Screen,
  Section,
  useScrollRef,
} from '../../../../shared/ui';
import { useEditorCommands } from '../../hooks/editor/useEditorCommands';
import { useEditorSave } from '../../hooks/editor/useEditorSave';
import { useIsCustomerOutdated, useSavedItem } from '../../hooks/editor/useEditorSession';
import type { EditorState } from '../../hooks/editor/useEditorState';
import { useErrorFocus } from '../../hooks/editor/useErrorFocus';
import { useLineActions } from '../../hooks/editor/useLineActions';
import { useRunningTotals } from '../../hooks/editor/useRunningTotals';
import { useSectionMenu } from '../../hooks/editor/useSectionMenu';
import type { EditorSession } from '../../infrastructure/loadEditorSession';
import { AddLineButtons } from './AddLineButtons';
import { JobCard } from './JobCard';
import { LineGroups } from './LineGroups';
import { PricingSection } from './PricingSection';
import { TermsSection } from './TermsSection';
import { TotalsBar } from './TotalsBar';

interface EditorBodyProps {
  session: EditorSession;
  state: EditorState;
}

/** The screen under the sheets. It is memoized, so that typing in a sheet does not render it. */
export const EditorBody = memo(function EditorBodyView(props: EditorBodyProps): ReactElement {
  const { session, state } = props;
  const { documentId, kind, rates } = session;
  const scrollRef = useScrollRef();
  const { form, values, setSheet } = state;
  const { fields, lists } = values;
  const savedItem = useSavedItem(session);
  const isCustomerOutdated = useIsCustomerOutdated(documentId, fields.customerId);
  const title = savedItem ? `${getDocumentTitle(savedItem)} ${savedItem.number}` : `New ${kind}`;
  const { totals, taxRate, contentErrors } = useRunningTotals(values, savedItem);
  const { linesErrorRef, focusError, focusRequestedField } = useErrorFocus(form);
  const { saveEdit, missingContentErrors } = useEditorSave({
    session,
    state,
    savedItem,
    isCustomerOutdated,
    contentErrors,
    focusError,
  });
  const commands = useEditorCommands({ documentId, title, state, savedItem, saveEdit });
  const { addLine, editLine, setLineOrder } = useLineActions(state, rates);
  const showSectionMenu = useSectionMenu(state, addLine);

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      actions={
        <IconButton icon={Ellipsis} label="More actions" onPress={commands.showEditorMenu} />
      }
      bottomBar={
        <TotalsBar
          totals={totals}
          currency={fields.currency}
          taxLabel={fields.taxLabel}
          taxRate={taxRate}
          saveLabel={!savedItem || savedItem.status === 'draft' ? 'Save draft' : 'Save'}
          onSave={commands.saveAndClose}
          onPreview={commands.saveAndPreview}
        />
      }
    >
      {session.recoveredEdit && state.isDirty && (
        <Notice message="Your unsaved changes are back. Save to keep them." />
      )}
      {isCustomerOutdated && (
        <Notice
          message={`The customer's name or billing address changed after this ${kind} was sent. Saving puts the new details on it.`}
        />
      )}
      {state.hasAutosaveFailed && (
        <Notice
          tone="warning"
          message="Your phone isn't storing these changes. Free up some space, and save before you close the app."
        />
      )}
      <JobCard
        form={form}
        kind={kind}
        setSheet={setSheet}
        customerError={missingContentErrors.customerId}
        endDateError={contentErrors.dueDate ?? contentErrors.validUntil}
      />
      <LineGroups
        sections={lists.sections}
        lineItems={lists.lineItems}
        currency={fields.currency}
        scrollRef={scrollRef}
        onLinePress={editLine}
        onSectionPress={showSectionMenu}
        onReorder={setLineOrder}
        onLinesMounted={focusRequestedField}
      />
      <AddLineButtons
        ref={linesErrorRef}
        isEmpty={lists.lineItems.length === 0 && lists.sections.length === 0}
        error={contentErrors.lineItems ?? missingContentErrors.lineItems}
        onAddFromPreset={() => setSheet({ type: 'addFromPreset' })}
        onAddLine={() => addLine(null)}
      />
      <PricingSection
        form={form}
        currency={fields.currency}
        totals={totals}
        errors={contentErrors}
      />
      <Section title="Notes">
        <FormTextField
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="Anything the customer should know"
          isLabelHidden
          multiline
        />
      </Section>
      <TermsSection terms={lists.terms} setSheet={setSheet} />
    </Screen>
  );
});
