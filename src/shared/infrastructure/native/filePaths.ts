import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import type { AppFile } from '../../domain/services';

export function getFilePath({ directory, name }: AppFile): string {
  return `${directory === 'caches' ? CachesDirectoryPath : DocumentDirectoryPath}/${name}`;
}

/** Also encodes `!'*~`, because Android finds no MIME type for a URL that contains them. */
function encodePathSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    /[!'*~]/g,
    character => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export function getFileUri(file: AppFile): string {
  return `file://${getFilePath(file).split('/').map(encodePathSegment).join('/')}`;
}
