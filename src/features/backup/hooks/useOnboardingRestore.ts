import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useLocalState } from '../../../shared/infrastructure/query/storeQueries';
import { IS_ONBOARDED_STATE } from '../../../shared/infrastructure/store/onboardingState';
import { useToast } from '../../../shared/ui';
import { restoreBackup } from '../application/restoreBackup';
import { describeChanges } from '../domain/restoreSummaryText';
import { useSettingsChooser } from './useSettingsChooser';

interface OnboardingRestore {
  isFailed: boolean;
  error: unknown;
  retryRestore: () => void;
}

/**
 * Restores on mount. The restore's first write completes onboarding, so from then on the painter
 * goes to the tabs whatever the outcome, and never back to the form for a new business.
 */
export function useOnboardingRestore(): OnboardingRestore {
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const chooseSettings = useSettingsChooser();
  const { data: isOnboarded } = useLocalState(IS_ONBOARDED_STATE);
  const { mutate, isIdle, isPending, error } = useMutation({
    mutationFn: () => restoreBackup(dependencies, chooseSettings),
    onSuccess: summary => summary && showToast(`Restored. ${describeChanges(summary)}`),
  });
  const isSettled = !isIdle && !isPending;

  usePreventRemove(isPending, () => showToast('The restore is still running.'));
  useEffect(() => mutate(), [mutate]);
  useEffect(() => {
    if (isSettled && isOnboarded) {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
  }, [isSettled, isOnboarded, navigation]);

  return { isFailed: isSettled && !isOnboarded, error, retryRestore: () => mutate() };
}
