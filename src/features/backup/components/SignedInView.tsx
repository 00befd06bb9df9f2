import CloudDownload from 'lucide-react-native/icons/cloud-download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import type { Session } from '../../../shared/infrastructure/api/session';
import { useLocalState } from '../../../shared/infrastructure/query/storeQueries';
import {
  Button,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  QueryScreen,
  Screen,
  Section,
} from '../../../shared/ui';
import { AccountSection } from '../../account';
import { useBackupActions } from '../hooks/useBackupActions';
import { useIsBackupRunning } from '../hooks/useBackupStatus';
import { AUTOMATIC_USER_ID_STATE, getBackupMetaState } from '../infrastructure/backupState';
import { BackupStatusCard } from './BackupStatusCard';
import { RestoreSummaryNotices } from './RestoreSummaryNotices';

export function SignedInView({ session }: { session: Session }): ReactElement {
  const metaQuery = useLocalState(getBackupMetaState(session.userId));
  const { data: automaticUserId } = useLocalState(AUTOMATIC_USER_ID_STATE);
  const { errorMessage, startBackup, startCombine, startRestore } = useBackupActions();
  const isRunning = useIsBackupRunning();

  return (
    <QueryScreen query={metaQuery} title="Account and backup">
      {meta => (
        <Screen
          title="Account and backup"
          bottomBar={
            <>
              {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
              <Button
                label={meta.hasConflict ? 'Combine and back up' : 'Back up now'}
                onPress={meta.hasConflict ? startCombine : startBackup}
                isDisabled={isRunning}
              />
            </>
          }
        >
          <BackupStatusCard meta={meta} />
          <RestoreSummaryNotices />
          <Section title="Backup">
            <ListGroup>
              <ListRow
                title="Restore from backup"
                subtitle="Bring your work to this phone"
                leading={<IconTile icon={CloudDownload} />}
                hasChevron
                onPress={startRestore}
                isDisabled={isRunning}
              />
              <ListRow
                title="Automatic backup"
                subtitle={
                  automaticUserId === session.userId
                    ? 'Up to once an hour while the app is open'
                    : 'Starts after you back up or restore'
                }
                leading={<IconTile icon={RefreshCw} />}
              />
            </ListGroup>
          </Section>
          <AccountSection email={session.email} isDisabled={isRunning} />
        </Screen>
      )}
    </QueryScreen>
  );
}
