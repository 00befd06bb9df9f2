import type { PrintedDocument } from '../printedDocument';
import type { AmountRow } from '../printedTotals';
import { renderText, renderUnsplitBlock } from './blocks';
import { html, type Markup } from './html';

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
  return text === '' ? null : renderUnsplitBlock(text, remark);
}

function renderPayments(paymentRows: readonly AmountRow[]): Markup {
  return html`<section class="remark payments unsplit">
    <h2>Payments received</h2>
    ${paymentRows.map(renderAmountRow)}
  </section>`;
}

/** The totals, with payments and notes beside them. */
export function renderSettlement(printed: PrintedDocument): Markup {
  const settlement = html`<div class="settlement">
    <section class="totals unsplit">${printed.totalRows.map(renderAmountRow)}</section>
    <div class="remarks">
      ${printed.paymentRows.length > 0 && renderPayments(printed.paymentRows)}
      ${
        printed.isPaid
          ? renderRemark('Receipt', 'Paid in full. Thank you for your business.')
          : renderRemark('How to pay', printed.paymentInstructions)
      }
      ${renderRemark('Notes', printed.notes)}
    </div>
  </div>`;
  return renderUnsplitBlock(`${printed.paymentInstructions}\n${printed.notes}`, settlement);
}

function punctuateTitle(title: string): string {
  return /(^|[.:!?])$/.test(title) ? title : `${title}.`;
}

const SIGNATURE_LINE = html`<div class="unsplit">
  <div class="signature">
    <p class="signature-name">Accepted by (customer's signature)</p>
    <p class="signature-date">Date</p>
  </div>
</div>`;

/** The signature line shares a block with the last clause, so that it is not alone on a page. */
export function renderAgreement({ terms, hasSignatureLine }: PrintedDocument): Markup {
  const signatureLine = hasSignatureLine && SIGNATURE_LINE;
  const clauses = terms.map(({ title, body }, index) =>
    renderUnsplitBlock(
      body,
      html`${index === 0 && html`<h2>Terms</h2>`}
        <p class="clause"><b>${punctuateTitle(title)}</b> ${renderText(body)}</p>
        ${index === terms.length - 1 && signatureLine}`,
    ),
  );
  return html`<section class="terms">${clauses.length > 0 ? clauses : signatureLine}</section>`;
}
