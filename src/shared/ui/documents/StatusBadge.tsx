import type { ReactElement } from 'react';
import { STATUS_LABELS, type DisplayStatus } from '../../domain/documentStatus';
import { Badge, type BadgeTone } from '../components/Badge';

const STATUS_TONES: Record<DisplayStatus, BadgeTone> = {
  draft: 'draft',
  sent: 'sent',
  accepted: 'success',
  declined: 'declined',
  converted: 'converted',
  paid: 'success',
  overdue: 'destructive',
};

export function StatusBadge({ status }: { status: DisplayStatus }): ReactElement {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
