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

function estimateRowCount(text: string): number {
  return text.split('\n').length + text.length / CHARACTERS_PER_ROW;
}

/**
 * Keeps `content` on one page, unless `text` is so long that moving it would leave a large gap.
 * The wrapper is a block because iOS honors `break-inside` on nothing else.
 */
export function renderUnsplitBlock(text: string, content: Markup): Markup {
  const className = estimateRowCount(text) > MAX_UNSPLIT_ROWS ? '' : 'unsplit';
  return html`<div class="${className}">${content}</div>`;
}
