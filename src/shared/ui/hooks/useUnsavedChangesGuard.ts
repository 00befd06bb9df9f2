import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { DISCARD_CONFIRMATION, useDialog } from '../overlays/DialogProvider';

interface UnsavedChangesGuard {
  /** Leaves without asking: runs `navigate`, or goes back when it is omitted. */
  leaveScreen: (navigate?: () => void) => void;
}

/** Asks before the screen is removed while `isDirty`. `onDiscard` runs when the user agrees. */
export function useUnsavedChangesGuard(
  isDirty: boolean,
  onDiscard?: () => unknown,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isLeavingRef.current) {
      if (!(await confirm(DISCARD_CONFIRMATION))) {
        return;
      }
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  const leaveScreen = useCallback(
    (navigate: () => void = navigation.goBack) => {
      isLeavingRef.current = true;
      navigate();
      isLeavingRef.current = false;
    },
    [navigation],
  );

  return { leaveScreen };
}
