import type { ReactElement } from 'react';
import { QueryScreen } from '../../../shared/ui';
import type { ScreenProps } from '../../../shared/ui/routes';
import { DocumentEditor } from '../components/editor/DocumentEditor';
import { useEditorSession } from '../hooks/editor/useEditorSession';

export function DocumentEditorScreen({ route }: ScreenProps<'DocumentEditor'>): ReactElement {
  return (
    <QueryScreen query={useEditorSession(route.params)}>
      {session => <DocumentEditor session={session} />}
    </QueryScreen>
  );
}
