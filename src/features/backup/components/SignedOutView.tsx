import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileText from 'lucide-react-native/icons/file-text';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { SIGNED_OUT_MESSAGE } from '../../../shared/infrastructure/api/ApiError';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { Button, IconTile, ListGroup, ListRow, Screen, useAction } from '../../../shared/ui';
import { signOut } from '../../account';
import { StatusCard } from './StatusCard';

const BENEFITS = [
  {
    icon: FileText,
    title: 'Everything included',
    subtitle: 'Documents, customers, presets, terms and your logo',
  },
  {
    icon: RefreshCw,
    title: 'Automatic',
    subtitle: 'Keeps itself up to date',
  },
  { icon: Smartphone, title: 'Ready for a new phone', subtitle: 'Sign in there and restore' },
];

export function SignedOutView({ isExpired }: { isExpired: boolean }): ReactElement {
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const runAction = useAction();

  return (
    <Screen
      title="Account and backup"
      bottomBar={
        <Button label="Sign in with e-mail" onPress={() => navigation.navigate('SignIn')} />
      }
    >
      {isExpired ? (
        <StatusCard
          icon={CloudAlert}
          tone="warning"
          title="Sign in again"
          message={SIGNED_OUT_MESSAGE}
        >
          <Button
            label="Stay signed out"
            variant="ghost"
            size="compact"
            onPress={() => runAction(() => signOut(dependencies))}
          />
        </StatusCard>
      ) : (
        <StatusCard
          icon={CloudUpload}
          title="Keep your work safe"
          message="Phones get lost, and dropped in paint. Sign in to back up this one, or to restore an earlier backup."
        />
      )}
      <ListGroup>
        {BENEFITS.map(({ icon, title, subtitle }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
