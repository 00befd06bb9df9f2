import type { ComponentProps, ReactNode } from 'react';
import { Screen } from './Screen';
import type { ScreenHeaderProps } from './ScreenHeader';
import { QueryView } from './States';

type QueryScreenProps<Data> = ComponentProps<typeof QueryView<Data>> &
  Pick<ScreenHeaderProps, 'header' | 'title'>;

/** Shows a screen for loading and failure. `children` renders its own `Screen` from the data. */
export function QueryScreen<Data>({
  header,
  title,
  ...viewProps
}: QueryScreenProps<Data>): ReactNode {
  const { query, children } = viewProps;
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={header} title={title}>
      <QueryView {...viewProps} />
    </Screen>
  );
}
