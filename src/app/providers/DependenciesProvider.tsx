import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { DependenciesContext } from '../../shared/infrastructure/dependencies';
import type { Services } from '../../shared/infrastructure/services';
import { startApp, type StartedApp } from '../bootstrap/startApp';
import { LaunchScreen } from './LaunchScreen';

interface DependenciesProviderProps {
  services: Services;
  children: ReactNode;
}

/** Opens the store, then provides it with the services. A failure goes to the error boundary. */
export function DependenciesProvider({
  services,
  children,
}: DependenciesProviderProps): ReactElement {
  const [startedApp, setStartedApp] = useState<StartedApp | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    startApp(services).then(setStartedApp, showBoundary);
  }, [services, showBoundary]);

  if (!startedApp) {
    return <LaunchScreen />;
  }
  return (
    <DependenciesContext.Provider value={startedApp.dependencies}>
      <QueryClientProvider client={startedApp.queryClient}>{children}</QueryClientProvider>
    </DependenciesContext.Provider>
  );
}
