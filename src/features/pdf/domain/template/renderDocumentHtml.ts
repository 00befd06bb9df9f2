import type { PrintedDocument } from '../printedDocument';
import { html } from './html';
import { renderAgreement, renderSettlement } from './renderClosing';
import { renderLetterhead, renderSummary } from './renderHeader';
import { renderWorkTable } from './renderWorkTable';
import { renderPageRule, STYLESHEET } from './stylesheet';

/** Returns a page that has no script and loads no resource. */
export function renderDocumentHtml(printed: PrintedDocument, logoDataUrl: string | null): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${printed.subject}</title>
        <style>
          ${[renderPageRule(printed.number), STYLESHEET]}
        </style>
      </head>
      <body>
        ${[
          renderLetterhead(printed, logoDataUrl),
          renderSummary(printed),
          renderWorkTable(printed.work),
          renderSettlement(printed),
          renderAgreement(printed),
        ]}
      </body>
    </html>`.source;
}
