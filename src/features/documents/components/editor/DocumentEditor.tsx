import type { ReactElement } from 'react';
import { useEditorState } from '../../hooks/editor/useEditorState';
import type { EditorSession } from '../../infrastructure/loadEditorSession';
import { EditorBody } from './EditorBody';
import { EditorSheets } from './EditorSheets';

export function DocumentEditor({ session }: { session: EditorSession }): ReactElement {
  const { state, sheet } = useEditorState(session);
  return (
    <>
      <EditorBody session={session} state={state} />
      <EditorSheets session={session} state={state} sheet={sheet} />
    </>
  );
}
