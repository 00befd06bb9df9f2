import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
// The package has only a default export, although its types declare a named one.
import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import type { FileExporter } from '../../domain/services';
import { getFilePath, getFileUri } from './filePaths';

export const fileExporter: FileExporter = {
  async share({ subject, message, attachment }) {
    await Share.open({
      subject,
      message,
      ...(attachment && { url: getFileUri(attachment.file), type: attachment.mimeType }),
      failOnCancel: false,
    });
  },

  async printPdf(file) {
    await RNPrint.print({ filePath: getFilePath(file), jobName: file.name });
  },

  async saveToFiles(file, mimeType) {
    try {
      const [result] = await saveDocuments({
        sourceUris: [getFileUri(file)],
        fileName: file.name,
        mimeType,
        // Otherwise iOS moves the source file.
        copy: true,
      });
      if (result.error) {
        throw new Error(`saveToFiles: writing "${file.name}" failed: ${result.error}`);
      }
      return 'saved';
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return 'cancelled';
      }
      throw error;
    }
  },
};
