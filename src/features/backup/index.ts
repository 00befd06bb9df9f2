export { resumeInterruptedRestore } from './application/resumeInterruptedRestore';
export { BackupNotice } from './components/BackupNotice';
export { useAutomaticBackup } from './hooks/useAutomaticBackup';
export { useBackupStatusText } from './hooks/useBackupStatus';
export { AccountScreen } from './screens/AccountScreen';
