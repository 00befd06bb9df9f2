import { memo, type ReactElement } from 'react';
import type { DocumentKind } from '../../../../shared/domain/entities/document';
import { ListGroup } from '../../../../shared/ui';
import type { EditorForm, EditorState } from '../../hooks/editor/useEditorState';
import { CustomerRow } from './CustomerRow';
import { DatesRow } from './DatesRow';
import { ServiceAddressRow } from './ServiceAddressRow';

interface JobCardProps extends Pick<EditorState, 'setSheet'> {
  form: EditorForm;
  kind: DocumentKind;
  customerError: string | undefined;
  endDateError: string | undefined;
}

export const JobCard = memo(function JobCardView(props: JobCardProps): ReactElement {
  const { form, setSheet, kind, customerError, endDateError } = props;
  return (
    <ListGroup>
      <CustomerRow
        form={form}
        error={customerError}
        onPress={() => setSheet({ type: 'customerPicker' })}
      />
      <ServiceAddressRow form={form} />
      <DatesRow form={form} kind={kind} endDateError={endDateError} />
    </ListGroup>
  );
});
