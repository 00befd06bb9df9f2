import { useEffect } from 'react';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { refreshEntitlement } from '../application/refreshEntitlement';

/** Rechecks the entitlement on launch and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const dependencies = useDependencies();
  useEffect(() => {
    function handleLifecycleChange(isForeground: boolean): void {
      if (isForeground) {
        // An unreachable app store is normal on a job site; the cached entitlement stands.
        refreshEntitlement(dependencies).catch(() => undefined);
      }
    }
    handleLifecycleChange(true);
    return dependencies.lifecycle.subscribe(handleLifecycleChange);
  }, [dependencies]);
}
