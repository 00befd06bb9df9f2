import { useCallback } from 'react';
import { useToast } from '../overlays/ToastProvider';

const FAILURE_MESSAGE = "That couldn't be saved. Nothing was lost; please try again.";

type RunAction = (action: () => Promise<unknown>, successMessage?: string) => Promise<boolean>;

/** Returns a function that runs a write, shows its outcome as a toast and resolves true on success. */
export function useAction(): RunAction {
  const { showToast, showError } = useToast();
  return useCallback(
    async (action, successMessage) => {
      try {
        await action();
      } catch (error) {
        showError(error, FAILURE_MESSAGE);
        return false;
      }
      if (successMessage) {
        showToast(successMessage);
      }
      return true;
    },
    [showToast, showError],
  );
}
