import type { PrintedDocument } from '../printedDocument';
import type { AmountRow } from '../printedTotals';
import { isShortBlock, renderBlock, renderText } from './blocks';
import { html, type Markup } from './html';

/** Clauses are in smaller type, across the whole page. */
const CLAUSE_CHARACTERS_PER_ROW = 120;

function renderAmountRow({ label, amount, emphasis }: AmountRow): Markup {
  return html`<div class="amount-row unsplit ${emphasis ?? null}">
    <span>${label}</span> <b>${amount}</b>
  </div>`;
}

function renderRemark(title: string, text: string): Markup | null {
  const remark = html`<section class="remark">
    <h2>${title}</h2>
    <p>${renderText(text)}</p>
  </section>`;
  return text === '' ? null : renderBlock(isShortBlock([text]), remark);
}

function renderPayments(paymentRows: readonly AmountRow[]): Markup {
  return html`<section class="remark payments unsplit">
    <h2>Payments received</h2>
    ${paymentRows.map(renderAmountRow)}
  </section>`;
}

/** The totals, with payments and notes beside them. Long notes go below, at the page's width. */
export function renderSettlement(printed: PrintedDocument): Markup {
  const notes = renderRemark('Notes', printed.notes);
  const areNotesShort = isShortBlock([printed.paymentInstructions, printed.notes]);
  const settlement = html`<div class="settlement">
    <section class="totals unsplit">${printed.totalRows.map(renderAmountRow)}</section>
    <div class="remarks">
      ${printed.paymentRows.length > 0 && renderPayments(printed.paymentRows)}
      ${
        printed.isPaid
          ? renderRemark('Receipt', 'Paid in full. Thank you for your business.')
          : renderRemark('How to pay', printed.paymentInstructions)
      }
      ${areNotesShort && notes}
    </div>
  </div>`;
  const isUnsplit = isShortBlock([printed.paymentInstructions]);
  return html`${renderBlock(isUnsplit, settlement)}${!areNotesShort && notes}`;
}

function punctuateTitle(title: string): string {
  return /(^|[.:!?。：！？؟।])$/.test(title) ? title : `${title}.`;
}

const SIGNATURE_LINE = html`<div class="unsplit">
  <div class="signature">
    <p class="signature-name">Accepted by (customer's signature)</p>
    <p class="signature-date">Date</p>
  </div>
</div>`;

function areClausesShort(terms: PrintedDocument['terms']): boolean {
  const texts = terms.map(({ title, body }) => `${title} ${body}`);
  return isShortBlock(texts, CLAUSE_CHARACTERS_PER_ROW);
}

/** Short terms stay on one page. In long ones, the signature line stays with the last clause. */
export function renderAgreement({ terms, hasSignatureLine }: PrintedDocument): Markup {
  const signatureLine = hasSignatureLine && SIGNATURE_LINE;
  const clauses = terms.map((clause, index) =>
    renderBlock(
      areClausesShort([clause]),
      html`${index === 0 && html`<h2>Terms</h2>`}
        <p class="clause"><b>${punctuateTitle(clause.title)}</b> ${renderText(clause.body)}</p>
        ${index === terms.length - 1 && signatureLine}`,
    ),
  );
  return renderBlock(
    areClausesShort(terms),
    html`<section class="terms">${clauses.length > 0 ? clauses : signatureLine}</section>`,
  );
}
