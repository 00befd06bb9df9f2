import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { UiProvider } from '..';

function Providers({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <UiProvider>{children}</UiProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function renderUi(element: ReactElement): void {
  render(element, { wrapper: Providers });
}
