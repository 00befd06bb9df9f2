import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Sheet from 'lucide-react-native/icons/sheet';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import {
  IconTile,
  ListGroup,
  ListRow,
  Screen,
  Section,
  type IconComponent,
} from '../../../shared/ui';
import { useBackupStatusText } from '../../backup';
import { PlanCard } from '../../subscription';
import { useSettingsSummaries } from '../hooks/useSettingsSummaries';

interface SettingsRowProps {
  icon: IconComponent;
  title: string;
  subtitle: string | undefined;
  route: 'BusinessSetup' | 'Rates' | 'Customers' | 'Account' | 'Export' | 'RecentlyDeleted' | 'Pro';
}

function SettingsRowView({ icon, route, ...text }: SettingsRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      {...text}
      leading={<IconTile icon={icon} />}
      hasChevron
      onPress={() => navigation.navigate(route)}
    />
  );
}

// The summaries arrive from separate queries, and each changes one row.
const SettingsRow = memo(SettingsRowView);

export function SettingsScreen(): ReactElement {
  const summaries = useSettingsSummaries();
  const backupStatus = useBackupStatusText();

  return (
    <Screen header="large" title="Settings">
      <PlanCard />
      <Section title="Business">
        <ListGroup>
          <SettingsRow
            icon={Store}
            title="Business setup"
            subtitle={summaries.business}
            route="BusinessSetup"
          />
          <SettingsRow icon={Calculator} title="Rates" subtitle={summaries.rates} route="Rates" />
          <SettingsRow
            icon={Users}
            title="Customers"
            subtitle={summaries.customers}
            route="Customers"
          />
        </ListGroup>
      </Section>
      <Section title="Your data">
        <ListGroup>
          <SettingsRow
            icon={CloudUpload}
            title="Account and backup"
            subtitle={backupStatus}
            route="Account"
          />
          <SettingsRow
            icon={Sheet}
            title="Export for your accountant"
            subtitle="Invoices and payments"
            route="Export"
          />
          <SettingsRow
            icon={Trash}
            title="Recently deleted"
            subtitle={summaries.deleted}
            route="RecentlyDeleted"
          />
        </ListGroup>
      </Section>
      <Section title="Pro">
        <ListGroup>
          <SettingsRow
            icon={CreditCard}
            title="Subscription"
            subtitle="Manage it or restore purchases"
            route="Pro"
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
