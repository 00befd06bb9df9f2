import { useNavigation } from '@react-navigation/native';
import { getDocumentTitle, type DocumentListItem } from '../../../shared/domain/documentStatus';
import type { AppFile } from '../../../shared/domain/services';
import { useDependencies } from '../../../shared/infrastructure/dependencies';
import { useAction, useDialog, useToast } from '../../../shared/ui';
import { PDF_MIME_TYPE } from '../../pdf';
import { markNumberPublished } from '../application/markNumberPublished';
import { markSent } from '../application/markSent';
import { isActionAllowed } from '../domain/documentActions';

interface PreviewActions {
  sharePdf: () => Promise<void>;
  printPdf: () => Promise<void>;
  savePdf: () => Promise<void>;
}

/** Each action reports its own errors. */
export function usePreviewActions(
  item: DocumentListItem,
  file: AppFile,
  subject: string,
): PreviewActions {
  const dependencies = useDependencies();
  const { exporter } = dependencies;
  const navigation = useNavigation();
  const dialog = useDialog();
  const runAction = useAction();
  const { showToast, showError } = useToast();

  async function exportPdf(operation: () => Promise<void>, errorMessage: string): Promise<void> {
    try {
      await markNumberPublished(dependencies, item.id);
      await operation();
    } catch (error) {
      showError(error, errorMessage);
    }
  }

  async function offerMarkSent(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Mark as sent?',
      message: `If ${item.customerName} has this ${getDocumentTitle(item).toLowerCase()}, mark it as sent to keep track of it.`,
      confirmLabel: 'Mark as sent',
      cancelLabel: 'Keep as draft',
    });
    const isSent =
      isConfirmed && (await runAction(() => markSent(dependencies, item.id), 'Marked as sent'));
    if (isSent && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    sharePdf: () =>
      exportPdf(async () => {
        await exporter.share({ subject, attachment: { file, mimeType: PDF_MIME_TYPE } });
        // Android reports many completed shares as cancelled, so only the painter knows.
        if (isActionAllowed('markSent', item)) {
          await offerMarkSent();
        }
      }, "The PDF couldn't be shared. Please try again."),
    printPdf: () =>
      exportPdf(() => exporter.printPdf(file), "The PDF couldn't be printed. Please try again."),
    savePdf: () =>
      exportPdf(async () => {
        if ((await exporter.saveToFiles(file, PDF_MIME_TYPE)) === 'saved') {
          showToast('PDF saved');
        }
      }, "The PDF couldn't be saved. Please try again."),
  };
}
