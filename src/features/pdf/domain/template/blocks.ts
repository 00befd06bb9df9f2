import { html, type Markup } from './html';

const MAX_UNSPLIT_ROWS = 12;
const CHARACTERS_PER_ROW = 50;

/** Users' text, with its line breaks. */
export function renderText(text: string): Markup {
  return html`<span class="text">${text}</span>`;
}

export function renderParagraphs(texts: readonly string[]): Markup[] {
  return texts.map(text => html`<p>${renderText(text)}</p>`);
}

/** Whether `texts`, each starting a row, can move to the next page without leaving a large gap. */
export function isShortBlock(
  texts: readonly string[],
  charactersPerRow = CHARACTERS_PER_ROW,
): boolean {
  const rowCount = texts
    .flatMap(text => text.split('\n'))
    .reduce((sum, row) => sum + Math.max(1, Math.ceil(row.length / charactersPerRow)), 0);
  return rowCount <= MAX_UNSPLIT_ROWS;
}

/** `isUnsplit` keeps `content` on one page. iOS honors `break-inside` only on a block element. */
export function renderBlock(isUnsplit: boolean, content: Markup | readonly Markup[]): Markup {
  return html`<div class="${isUnsplit && 'unsplit'}">${content}</div>`;
}
