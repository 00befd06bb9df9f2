import { createContext, useContext } from 'react';
import type { Services } from './services';
import type { RecordStore } from './store/RecordStore';

/** What use cases receive as their first parameter. Each picks the members that it needs. */
export interface Dependencies extends Services {
  store: RecordStore;
}

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies: expected a DependenciesContext provider, found none');
  }
  return dependencies;
}
