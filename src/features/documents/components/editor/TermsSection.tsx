import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { memo, type ReactElement } from 'react';
import type { TermsSnapshot } from '../../../../shared/domain/entities/clause';
import { Button, Columns, ListGroup, ListRow, Section } from '../../../../shared/ui';
import type { EditorState } from '../../hooks/editor/useEditorState';

interface TermsSectionProps extends Pick<EditorState, 'setSheet'> {
  terms: TermsSnapshot[];
}

export const TermsSection = memo(function TermsSectionView({
  terms,
  setSheet,
}: TermsSectionProps): ReactElement {
  function openTerm(index: number): void {
    const { title = '', body = '' } = terms[index] ?? {};
    setSheet({ type: 'term', index, initialFields: { title, body }, fields: { title, body } });
  }

  return (
    <Section title="Terms">
      {terms.length > 0 && (
        <ListGroup>
          {terms.map((term, index) => (
            <ListRow
              key={term.clauseId ?? index}
              title={term.title}
              subtitle={term.body}
              hasChevron
              onPress={() => openTerm(index)}
            />
          ))}
        </ListGroup>
      )}
      <Columns minColumnWidth={164}>
        <Button
          label="Add from library"
          icon={ScrollText}
          variant="tonal"
          size="compact"
          onPress={() => setSheet({ type: 'clausePicker' })}
        />
        <Button
          label="Write a clause"
          icon={Pencil}
          variant="tonal"
          size="compact"
          onPress={() => openTerm(terms.length)}
        />
      </Columns>
    </Section>
  );
});
