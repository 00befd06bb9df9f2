import type { PrintedDocument } from '../printedDocument';
import { renderParagraphs, renderText } from './blocks';
import { html, type Markup } from './html';

export function renderLetterhead(printed: PrintedDocument, logoDataUrl: string | null): Markup {
  return html`<header class="letterhead">
    <div class="business">
      ${logoDataUrl && html`<img class="logo" alt="" src="${logoDataUrl}" />`}
      <div class="business-details">
        <p class="business-name">${printed.businessName}</p>
        <div class="muted">${renderParagraphs(printed.businessLines)}</div>
      </div>
    </div>
    <div class="identity">
      <h1>${printed.title}</h1>
      <p><b>${printed.number}</b></p>
      <div class="muted">${renderParagraphs(printed.referenceLines)}</div>
    </div>
  </header>`;
}

export function renderSummary(printed: PrintedDocument): Markup {
  const { customer, serviceAddress, headlineAmount } = printed;
  return html`<section class="summary">
    <div class="party">
      <h2>${customer.label}</h2>
      <p><b>${customer.name}</b></p>
      <p>${renderText(customer.billingAddress)}</p>
    </div>
    ${
      serviceAddress &&
      html`<div class="party">
        <h2>Service address</h2>
        <p>${renderText(serviceAddress)}</p>
      </div>`
    }
    <div class="headline">
      <h2>${headlineAmount.label}</h2>
      <p class="headline-amount">${headlineAmount.amount}</p>
      ${printed.isPaid && html`<p class="paid-mark">Paid</p>`}
    </div>
  </section>`;
}
