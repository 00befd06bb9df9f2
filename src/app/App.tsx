import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../shared/infrastructure/services';
import { UiProvider } from '../shared/ui';
import { RootNavigator } from './navigation/RootNavigator';
import { DependenciesProvider } from './providers/DependenciesProvider';
import { FailureScreen } from './providers/FailureScreen';

const styles = StyleSheet.create({ root: { flex: 1 } });

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ErrorBoundary FallbackComponent={FailureScreen}>
          <DependenciesProvider services={services}>
            <UiProvider>
              <RootNavigator />
            </UiProvider>
          </DependenciesProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
