import {
  isAwaitingAnswer,
  isAwaitingPayment,
  type DocumentListItem,
} from '../../../shared/domain/documentStatus';
import { UserFacingError } from '../../../shared/domain/errors';

interface ActionRule {
  isAllowed: (item: DocumentListItem) => boolean;
  refusal: string;
}

const ACTION_RULES = {
  markSent: {
    isAllowed: item => item.status === 'draft',
    refusal: 'Only a draft can be marked as sent.',
  },
  recordAnswer: {
    isAllowed: isAwaitingAnswer,
    refusal: 'Only a sent quote can be accepted or declined.',
  },
  undoAnswer: {
    isAllowed: item => item.status === 'accepted' || item.status === 'declined',
    refusal: 'This quote has no answer to undo.',
  },
  convert: {
    isAllowed: item => item.status === 'accepted',
    refusal: 'Only an accepted quote can become an invoice.',
  },
  recordPayment: {
    isAllowed: item =>
      item.balanceDue > 0 && (item.type === 'invoice' || item.status === 'accepted'),
    refusal: 'Payments go on an accepted quote or an invoice that still has a balance.',
  },
  markPaid: {
    isAllowed: isAwaitingPayment,
    refusal: 'Only a sent invoice can be marked paid.',
  },
  undoPaid: {
    isAllowed: item => item.status === 'paid' && item.amountPaid > 0,
    refusal: 'This invoice has no payment to undo.',
  },
} satisfies Record<string, ActionRule>;

export type DocumentAction = keyof typeof ACTION_RULES;

export function isActionAllowed(action: DocumentAction, item: DocumentListItem): boolean {
  return !item.deleted && ACTION_RULES[action].isAllowed(item);
}

export function assertActionAllowed(action: DocumentAction, item: DocumentListItem): void {
  if (!isActionAllowed(action, item)) {
    throw new UserFacingError(
      `${action}: not allowed for type "${item.type}", status "${item.status}", deleted ${item.deleted}`,
      item.deleted ? 'This document is in Recently deleted.' : ACTION_RULES[action].refusal,
    );
  }
}
