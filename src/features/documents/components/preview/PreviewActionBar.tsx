import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DocumentListItem } from '../../../../shared/domain/documentStatus';
import type { AppFile } from '../../../../shared/domain/services';
import { Button } from '../../../../shared/ui';
import { usePreviewActions } from '../../hooks/usePreviewActions';

interface PreviewActionBarProps {
  item: DocumentListItem;
  file: AppFile;
  subject: string;
  isDisabled: boolean;
}

export function PreviewActionBar({
  item,
  file,
  subject,
  isDisabled,
}: PreviewActionBarProps): ReactElement {
  const { sharePdf, printPdf, savePdf } = usePreviewActions(item, file, subject);
  const secondaryProps = {
    variant: 'secondary',
    size: 'compact',
    className: 'grow',
    isDisabled,
  } as const;
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Button {...secondaryProps} label="Print" icon={Printer} onPress={printPdf} />
        <Button {...secondaryProps} label="Save to Files" icon={Download} onPress={savePdf} />
      </View>
      <Button label="Share" icon={Share} isDisabled={isDisabled} onPress={sharePdf} />
    </>
  );
}
