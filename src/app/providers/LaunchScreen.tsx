import type { ReactElement } from 'react';
import { View } from 'react-native';
import { UiProvider } from '../../shared/ui';

/** The theme's background alone: opening the store is too brief for a spinner. */
export function LaunchScreen(): ReactElement {
  return (
    <UiProvider>
      <View testID="launch-screen" className="flex-1" />
    </UiProvider>
  );
}
