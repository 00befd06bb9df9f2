import { useCallback, useRef, useState, type RefObject } from 'react';
import type { FieldHandle } from '../../../../shared/ui/forms/Field';
import type { EditorForm } from './useEditorState';

/** The fields that can have an error, from the top of the screen down. */
export const ERROR_FIELD_NAMES = [
  'customerId',
  'serviceAddress',
  'dueDate',
  'validUntil',
  'lineItems',
  'discount',
  'depositRequested',
  'taxLabel',
  'taxRate',
  'currency',
  'notes',
] as const;

export type ErrorFieldName = (typeof ERROR_FIELD_NAMES)[number];

interface ErrorFocus {
  /** Goes on the view that shows the `lineItems` error, which is not a field of the form. */
  linesErrorRef: RefObject<FieldHandle | null>;
  /** Requests the focus. `focusRequestedField` applies it. */
  focusError: (name: ErrorFieldName) => void;
  /** Changes with each request. Call it after the last line mounts, as each line moves the field. */
  focusRequestedField: () => void;
}

export function useErrorFocus({ setFocus }: EditorForm): ErrorFocus {
  const linesErrorRef = useRef<FieldHandle>(null);
  const [request, setRequest] = useState<{ name: ErrorFieldName } | null>(null);

  const focusRequestedField = useCallback(() => {
    if (request?.name === 'lineItems') {
      linesErrorRef.current?.focus();
    } else if (request) {
      setFocus(request.name);
    }
  }, [request, setFocus]);

  return { linesErrorRef, focusError: name => setRequest({ name }), focusRequestedField };
}
