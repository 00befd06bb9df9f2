import type { PrintedDocument } from '../printedDocument';
import { html } from './html';
import { renderSettlement, renderSignatureLine, renderTerms } from './renderClosing';
import { renderLetterhead, renderSummary } from './renderHeader';
import { renderWorkTable } from './renderWorkTable';
import { STYLESHEET } from './stylesheet';

/** Returns a page that has no script and loads no resource. */
export function renderDocumentHtml(printed: PrintedDocument, logoDataUri: string | null): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${printed.subject}</title>
        <style>
          ${STYLESHEET}
        </style>
      </head>
      <body>
        ${[
          renderLetterhead(printed, logoDataUri),
          renderSummary(printed),
          renderWorkTable(printed.work),
          renderSettlement(printed),
          renderTerms(printed.terms),
          printed.hasSignatureLine && renderSignatureLine(),
        ]}
      </body>
    </html>`.source;
}
