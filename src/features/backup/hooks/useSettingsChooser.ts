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
    return `${business.name || 'No business name'}, labor ${laborRate}/h`;
  }

  return (local, remote) =>
    dialog.choose({
      title: 'Which business details and rates?',
      message: [
        'Your documents are kept either way.',
        `Backup: ${describeSettings(remote)}`,
        `This phone: ${describeSettings(local)}`,
      ].join('\n\n'),
      options: [
        { value: 'backup', label: "Use the backup's" },
        { value: 'phone', label: "Keep this phone's" },
      ],
    });
}
