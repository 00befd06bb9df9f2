import { createContext, type RefObject, useMemo, useRef } from 'react';
import { Keyboard, type TextInput, type View } from 'react-native';

const REVEAL_MARGIN = 16;
const ROW_TOLERANCE = 8;

interface Frame {
  x: number;
  y: number;
  height: number;
}

/** Coordinates the fields of one scrolling screen or sheet. */
interface FieldScope {
  inputs: Set<TextInput>;
  /** The field to keep visible while the keyboard resizes the viewport. */
  setActiveField: (field: View | null) => void;
  revealField: (field: View | null) => Promise<void>;
  focusNextInput: (input: TextInput) => Promise<void>;
}

interface FieldScopeBinding {
  scope: FieldScope;
  viewportRef: RefObject<View | null>;
  contentRef: RefObject<View | null>;
  revealActiveField: () => void;
}

interface Scrollable {
  scrollTo: (options: { y: number; animated: boolean }) => void;
}

export const FieldScopeContext = createContext<FieldScope | null>(null);

function measureFrame(view: View | TextInput): Promise<Frame> {
  return new Promise(resolve =>
    view.measureInWindow((x, y, _width, height) => resolve({ x, y, height })),
  );
}

function compareReadingOrder(first: Frame, second: Frame): number {
  return Math.abs(first.y - second.y) < ROW_TOLERANCE ? first.x - second.x : first.y - second.y;
}

// Order comes from position, because a conditional field mounts after the fields below it.
async function focusInputAfter(current: TextInput, inputs: Set<TextInput>): Promise<void> {
  const entries = await Promise.all(
    [...inputs].map(async input => ({ input, frame: await measureFrame(input) })),
  );
  entries.sort((first, second) => compareReadingOrder(first.frame, second.frame));
  const next = entries[entries.findIndex(entry => entry.input === current) + 1];
  if (next) {
    next.input.focus();
  } else {
    Keyboard.dismiss();
  }
}

/** `viewportRef` goes on the visible area, and `contentRef` on the scroll view's only child. */
export function useFieldScope(scrollRef: {
  readonly current: Scrollable | null;
}): FieldScopeBinding {
  const viewportRef = useRef<View>(null);
  const contentRef = useRef<View>(null);

  return useMemo(() => {
    const inputs = new Set<TextInput>();
    let activeField: View | null = null;

    async function revealField(fieldView: View | null): Promise<void> {
      if (!fieldView || !viewportRef.current || !contentRef.current) {
        return;
      }
      const [field, viewport, content] = await Promise.all([
        measureFrame(fieldView),
        measureFrame(viewportRef.current),
        measureFrame(contentRef.current),
      ]);
      const offset = viewport.y - content.y;
      const topOffset = field.y - content.y - REVEAL_MARGIN;
      const bottomOffset = field.y - content.y + field.height + REVEAL_MARGIN - viewport.height;
      const targetOffset = Math.max(0, Math.min(topOffset, Math.max(offset, bottomOffset)));
      if (targetOffset !== offset) {
        scrollRef.current?.scrollTo({ y: targetOffset, animated: true });
      }
    }

    const scope: FieldScope = {
      inputs,
      revealField,
      setActiveField: field => {
        activeField = field;
      },
      focusNextInput: input => focusInputAfter(input, inputs),
    };
    return { scope, viewportRef, contentRef, revealActiveField: () => revealField(activeField) };
  }, [scrollRef]);
}
