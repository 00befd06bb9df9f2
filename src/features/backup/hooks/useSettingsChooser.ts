import { formatMoney } from '../../../shared/domain/money';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useDialog } from '../../../shared/ui';
import type { SettingsChooser } from '../application/restoreBackup';
import type { Settings } from '../domain/mergeSettings';

export function useSettingsChooser(): SettingsChooser {
  const { locale } = useDependencies();
  const dialog = useDialog();

  function describeSettings({ business, rates }: Settings): string {
    const laborRate = formatMoney(rates.laborPerHour, business.currency, locale);
    return `${business.name || 'No business name'}, labor ${laborRate} an hour`;
  }

  return (local, remote) =>
    dialog.choose({
      title: 'Which business details and rates?',
      message: [
        'This phone and your backup differ. Your documents are kept either way.',
        `Backup: ${describeSettings(remote)}\nThis phone: ${describeSettings(local)}`,
      ].join('\n\n'),
      options: [
        { value: 'backup', label: "Use the backup's" },
        { value: 'phone', label: "Keep this phone's" },
      ],
    });
}
