import { PAGE_MARGIN_POINTS } from '../../../../shared/domain/paper';
import { Markup } from './html';

const TEXT_COLOR = '#0f172a';
const MUTED_COLOR = '#5b6b82';
const BORDER_COLOR = '#e2e8f0';
const ACCENT_COLOR = '#2563eb';
const ACCENT_FILL = '#eff6ff';
const FONT_STACK = "Inter, -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";

const MAX_FOOTER_NUMBER_LENGTH = 40;

/** Escapes every character, so that none can end the CSS string or the style element. */
function escapeCssString(characters: readonly string[]): string {
  return characters.map(character => `\\${character.codePointAt(0)?.toString(16)} `).join('');
}

/** The margin, and a footer that ties each page to `documentNumber`. */
export function renderPageRule(documentNumber: string): Markup {
  const footerNumber = escapeCssString([...documentNumber].slice(-MAX_FOOTER_NUMBER_LENGTH));
  // Only iOS has `-webkit-touch-callout`. Its renderer applies the margin itself, as padding.
  return new Markup(`
@supports not (-webkit-touch-callout: none) {
  @page {
    margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-right {
      content: '${footerNumber}' ' · Page ' counter(page) ' of ' counter(pages);
      font: 10px ${FONT_STACK}; color: ${MUTED_COLOR};
    }
  }
}`);
}

export const STYLESHEET = new Markup(`
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
}
body {
  font: 13px/19px ${FONT_STACK}; color: ${TEXT_COLOR}; background: #fff; word-break: break-word;
  text-rendering: geometricPrecision; text-align: left;
}
p, .description, .amount-row span, .size { unicode-bidi: plaintext; }
b { font-weight: 600; }
h2, .column-labels {
  font-size: 10px; line-height: 14px; font-weight: 700; letter-spacing: 0.5px;
  text-transform: uppercase; color: ${MUTED_COLOR};
}
h2 { margin-bottom: 5px; }
.text { white-space: pre-wrap; }
.muted { color: ${MUTED_COLOR}; }
.unsplit { page-break-inside: avoid; break-inside: avoid; }

.letterhead { display: flex; align-items: flex-start; gap: 24px; }
.business { flex: 1; display: flex; flex-wrap: wrap; align-items: flex-start; gap: 10px 16px; }
.logo { max-width: 280px; max-height: 72px; border-radius: 4px; }
.business-details { flex: 1 1 260px; }
.business-name { font-size: 20px; line-height: 26px; font-weight: 700; margin-bottom: 3px; }
.identity { max-width: 38%; text-align: right; }
h1 { font-size: 30px; line-height: 34px; letter-spacing: -0.5px; color: ${ACCENT_COLOR}; }

.summary {
  display: flex; gap: 20px; margin-top: 24px; padding: 16px;
  border-radius: 12px; background: #f6f8fb;
}
.party { flex: 1; }
.headline { min-width: 120px; text-align: right; white-space: nowrap; }
.headline-amount { font-size: 24px; line-height: 26px; font-weight: 700; }
.paid-mark {
  display: inline-block; margin-top: 6px; padding: 1px 12px; border: 1.5px solid; border-radius: 6px;
  font-weight: 700; letter-spacing: 0.5px; text-transform: uppercase;
  color: #166534; background: #dcfce7;
}

.work { width: 100%; margin-top: 20px; border-collapse: collapse; table-layout: fixed; font: inherit; }
.row { display: table; width: 100%; border-bottom: 1px solid ${BORDER_COLOR}; }
.description, .figure { display: table-cell; padding: 6px 12px; vertical-align: top; }
.figure { width: calc(var(--figure-width) + 16px); padding-left: 0; text-align: right; }
.figure, .amount-row b { white-space: nowrap; font-variant-numeric: tabular-nums; }
.column-labels { border-bottom: 2px solid ${TEXT_COLOR}; }
.section { font-weight: 700; background: ${ACCENT_FILL}; }
.size { margin-left: 4px; font-weight: 400; color: ${MUTED_COLOR}; }
.detail { font-size: 11px; line-height: 15px; color: ${MUTED_COLOR}; }
.tag {
  margin-left: 4px; padding: 1px 6px; border-radius: 4px; font-size: 10px; white-space: nowrap;
  color: ${MUTED_COLOR}; background: #f1f5f9;
}

.settlement::after { content: ''; display: block; clear: both; }
.totals { float: right; width: 44%; padding-top: 14px; }
.amount-row { display: flex; justify-content: space-between; gap: 12px; padding: 4px 12px; }
.total:not(:first-child) { margin-top: 3px; border-top: 2px solid ${TEXT_COLOR}; }
.total { padding-top: 7px; padding-bottom: 7px; font-size: 16px; font-weight: 700; }
.total b { font-weight: 700; }
.balance { margin-top: 2px; border-radius: 6px; font-weight: 600; background: ${ACCENT_FILL}; }
.remarks { width: 50%; padding-top: 4px; }
.remark { padding-top: 16px; }
.payments .amount-row { padding: 0 0 3px; }

.terms h2 { padding-top: 20px; }
.clause { padding-bottom: 6px; font-size: 11px; line-height: 16px; }
.signature { display: flex; gap: 32px; padding-top: 48px; font-size: 11px; color: ${MUTED_COLOR}; }
.signature p { padding-top: 3px; border-top: 1px solid ${TEXT_COLOR}; }
.signature-name { flex: 2; }
.signature-date { flex: 1; }
`);
