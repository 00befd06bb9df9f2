import { useEffect, useEffectEvent, useRef, type ComponentType } from 'react';
import type { PdfViewerProps } from '../../../src/shared/infrastructure/services';
import type { FakeFiles } from '../../standIns/FakeFiles';
import './pdfViewer.css';

export function createPdfJsViewer(files: FakeFiles): ComponentType<PdfViewerProps> {
  return function PdfJsViewer({ file: { directory, name }, onLoad, onError }) {
    const containerRef = useRef<HTMLDivElement>(null);
    const reportError = useEffectEvent(onError);
    const showPages = useEffectEvent((pages: HTMLCanvasElement[]) => {
      containerRef.current?.replaceChildren(...pages);
      onLoad(pages.length);
    });

    useEffect(() => {
      let isCurrent = true;
      Promise.all([import('./renderPdfPages'), files.readBytes({ directory, name })])
        .then(([{ renderPdfPages }, bytes]) => renderPdfPages(bytes))
        .then(
          pages => isCurrent && showPages(pages),
          error => isCurrent && reportError(error),
        );
      return () => {
        isCurrent = false;
      };
    }, [directory, name]);

    return (
      <div
        ref={containerRef}
        className="pdf-viewer"
        role="group"
        aria-label={`PDF ${name}`}
        data-testid="pdf-viewer"
        tabIndex={0}
      />
    );
  };
}
