import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { AppFile } from '../../domain/services';
import type { PdfViewerProps } from '../services';
import { getFileUri } from './filePaths';

const FIT_WIDTH = 0;

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: 'transparent' },
});

/** The library percent-decodes the URI in JavaScript, and on iOS again in native code. */
function getSourceUri(file: AppFile): string {
  const uri = getFileUri(file);
  return Platform.OS === 'ios' ? uri.replace(/%25/g, '%2525') : uri;
}

/** Loads `file` once per mount. To show a file that was rewritten, change the `key`. */
export function PdfViewer({ file, onLoad, onError }: PdfViewerProps): ReactElement {
  return (
    <Pdf
      source={{ uri: getSourceUri(file) }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      onLoadComplete={pageCount => onLoad(pageCount)}
      onError={onError}
      style={styles.viewer}
    />
  );
}
