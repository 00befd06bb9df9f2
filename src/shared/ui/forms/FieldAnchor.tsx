import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import type { FieldHandle } from './Field';
import { FieldScopeContext } from '../hooks/useFieldScope';

interface FieldAnchorProps {
  ref: Ref<FieldHandle>;
  className?: string;
  children: ReactNode;
}

/** Gives content that is not an input a `focus()`, which scrolls it into view. */
export function FieldAnchor({ ref, className, children }: FieldAnchorProps): ReactElement {
  const scope = useContext(FieldScopeContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => scope?.revealField(viewRef.current) }), [scope]);
  return (
    <View ref={viewRef} collapsable={false} className={className}>
      {children}
    </View>
  );
}
