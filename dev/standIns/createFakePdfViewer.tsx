import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { View } from 'react-native';
import type { FileService } from '../../src/shared/domain/services';
import type { PdfViewerProps } from '../../src/shared/infrastructure/services';

/** The viewer reports one page if the file is readable. Its label is "PDF <file name>". */
export function createFakePdfViewer(files: FileService): ComponentType<PdfViewerProps> {
  return function FakePdfViewer({ file: { directory, name }, onLoad, onError }) {
    const reportLoad = useEffectEvent(() => onLoad(1));
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      files.readFile({ directory, name }, 'utf8').then(
        () => reportLoad(),
        error => reportError(error),
      );
    }, [directory, name]);

    return <View accessible accessibilityLabel={`PDF ${name}`} testID="pdf-viewer" />;
  };
}
