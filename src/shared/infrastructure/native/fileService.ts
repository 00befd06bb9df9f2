import { appendFile, exists, readFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import type { FileService } from '../../domain/services';
import { getFilePath, getFileUri } from './filePaths';

export const fileService: FileService = {
  hasFile: file => exists(getFilePath(file)),

  readFile: (file, encoding) => readFile(getFilePath(file), encoding),

  writeFile: (file, contents, encoding) => writeFile(getFilePath(file), contents, encoding),

  appendFile: (file, contents, encoding) => appendFile(getFilePath(file), contents, encoding),

  async deleteFile(file) {
    const path = getFilePath(file);
    if (await exists(path)) {
      await unlink(path);
    }
  },

  async appendToForm(form, fieldName, file, mimeType) {
    form.append(fieldName, { uri: getFileUri(file), name: file.name, type: mimeType });
  },
};
