import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { isFreeLimitReached } from '../../../shared/infrastructure/store/entitlementState';
import { useToast } from '../../../shared/ui';

/**
 * Returns a function that resolves true when one more document may be added. At the free limit it
 * opens the paywall, and resolves once the calling screen is focused again.
 */
export function useDocumentAllowance(): () => Promise<boolean> {
  const navigation = useNavigation();
  const { store } = useDependencies();
  const { showError } = useToast();

  return useCallback(async () => {
    function showPaywall(): Promise<void> {
      return new Promise(resolve => {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          resolve();
        });
        navigation.navigate('Paywall');
      });
    }

    try {
      if (await isFreeLimitReached(store)) {
        await showPaywall();
      }
      return !(await isFreeLimitReached(store));
    } catch (error) {
      showError(error, "Your documents couldn't be read just now. Please try again.");
      return false;
    }
  }, [navigation, store, showError]);
}
