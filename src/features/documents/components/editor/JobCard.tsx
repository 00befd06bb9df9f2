import { memo, type ReactElement } from 'react';
import type { DocumentKind } from '../../../../shared/domain/entities/document';
import { ListGroup } from '../../../../shared/ui';
import type { EditorForm } from '../../hooks/editor/useEditorState';
import { CustomerRow } from './CustomerRow';
import { DatesRow } from './DatesRow';
import { ServiceAddressRow } from './ServiceAddressRow';

interface JobCardProps {
  form: EditorForm;
  kind: DocumentKind;
  customerError: string | undefined;
  endDateError: string | undefined;
}

export const JobCard = memo(function JobCardView(props: JobCardProps): ReactElement {
  const { form, kind, customerError, endDateError } = props;
  return (
    <ListGroup>
      <CustomerRow form={form} error={customerError} />
      <ServiceAddressRow form={form} />
      <DatesRow form={form} kind={kind} endDateError={endDateError} />
    </ListGroup>
  );
});
