import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { IconTile, ListGroup, ListRow, Section, useAction, useDialog } from '../../../shared/ui';
import { deleteAccount } from '../application/deleteAccount';
import { signOut } from '../application/signOut';

interface AccountSectionProps {
  email: string;
  /** True while a backup or restore uses the account. */
  isDisabled: boolean;
}

export function AccountSection({ email, isDisabled }: AccountSectionProps): ReactElement {
  const dependencies = useDependencies();
  const dialog = useDialog();
  const runAction = useAction();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Sign out?',
      message: "Everything stays on this phone, but it won't be backed up until you sign in again.",
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) {
      await runAction(() => signOut(dependencies));
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Delete your account?',
      message: `This deletes ${email} and its backup for good. What's on this phone stays. A Pro subscription keeps running until you cancel it in your app store.`,
      confirmLabel: 'Delete account and backup',
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(() => deleteAccount(dependencies), 'Account deleted');
    }
  }

  return (
    <Section title="Account">
      <ListGroup>
        <ListRow title="Signed in as" subtitle={email} leading={<IconTile icon={Mail} />} />
        <ListRow
          title="Sign out"
          leading={<IconTile icon={LogOut} />}
          onPress={confirmSignOut}
          isDisabled={isDisabled}
        />
        <ListRow
          title="Delete account"
          titleTone="destructive"
          leading={<IconTile icon={Trash} tone="destructive" />}
          onPress={confirmDeletion}
          isDisabled={isDisabled}
        />
      </ListGroup>
    </Section>
  );
}
