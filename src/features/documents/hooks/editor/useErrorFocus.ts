import { useEffect, useRef, useState, type RefObject } from 'react';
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
  focusError: (name: ErrorFieldName) => void;
}

/** Focus waits for `areLinesMounted`, because lines that mount later would move the field. */
export function useErrorFocus({ setFocus }: EditorForm, areLinesMounted: boolean): ErrorFocus {
  const linesErrorRef = useRef<FieldHandle>(null);
  const [request, setRequest] = useState<{ name: ErrorFieldName } | null>(null);

  useEffect(() => {
    if (!request || !areLinesMounted) {
      return;
    }
    if (request.name === 'lineItems') {
      linesErrorRef.current?.focus();
    } else {
      setFocus(request.name);
    }
  }, [request, areLinesMounted, setFocus]);

  return { linesErrorRef, focusError: name => setRequest({ name }) };
}
