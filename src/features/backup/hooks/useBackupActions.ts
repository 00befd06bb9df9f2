import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getUserMessage } from '../../../shared/domain/errors';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useDialog, useToast } from '../../../shared/ui';
import { createBackup } from '../application/createBackup';
import { restoreBackup } from '../application/restoreBackup';
import { useSettingsChooser } from './useSettingsChooser';

export const RESTORE_FAILURE_MESSAGE = "The restore didn't work. Nothing was lost; try again.";
const BACKUP_FAILURE_MESSAGE = "The backup didn't work. Your last backup is unchanged; try again.";

interface BackupActions {
  /** Why the latest action failed. */
  errorMessage: string | null;
  startBackup: () => Promise<void>;
  startCombine: () => Promise<void>;
  startRestore: () => Promise<void>;
}

export function useBackupActions(): BackupActions {
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const dialog = useDialog();
  const { showToast, showError, hideToast } = useToast();
  const chooseSettings = useSettingsChooser();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runOperation(operation: () => Promise<void>, fallback: string): Promise<void> {
    setErrorMessage(null);
    hideToast();
    try {
      await operation();
    } catch (error) {
      if (navigation.isFocused()) {
        setErrorMessage(getUserMessage(error, fallback));
      } else {
        showError(error, fallback);
      }
    }
  }

  async function saveBackup(): Promise<void> {
    if ((await createBackup(dependencies)) === 'saved') {
      showToast('Backed up');
    } else if (navigation.isFocused() && (await confirmCombine())) {
      await combineBackup();
    }
  }

  function confirmCombine(): Promise<boolean> {
    return dialog.confirm({
      title: 'Combine with your backup?',
      message:
        "Your backup has changes that this phone doesn't. Combining keeps every document from both, then backs up the result.",
      confirmLabel: 'Combine',
      cancelLabel: 'Not now',
    });
  }

  async function combineBackup(): Promise<void> {
    if (await restoreBackup(dependencies, chooseSettings)) {
      await saveBackup();
    }
  }

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Replace data on this device?',
      message:
        "Where your backup has a newer version of something, it replaces the one here. Anything that's newer here, or only here, is kept.",
      confirmLabel: 'Restore',
    });
    if (isConfirmed && (await restoreBackup(dependencies, chooseSettings))) {
      showToast('Restored');
    }
  }

  return {
    errorMessage,
    startBackup: () => runOperation(saveBackup, BACKUP_FAILURE_MESSAGE),
    startCombine: () => runOperation(combineBackup, BACKUP_FAILURE_MESSAGE),
    startRestore: () => runOperation(confirmRestore, RESTORE_FAILURE_MESSAGE),
  };
}
