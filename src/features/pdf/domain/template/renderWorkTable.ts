import type { PrintedGroup, PrintedLine, PrintedWork } from '../printedWork';
import { renderText, renderUnsplitBlock } from './blocks';
import { html, type Markup } from './html';

function renderRow(className: string, description: Markup, figures: readonly string[]): Markup {
  return html`<div class="row ${className}">
    <div class="description">${description}</div>
    ${figures.map(figure => html`<div class="figure">${figure}</div>`)}
  </div>`;
}

function renderLine(line: PrintedLine): Markup {
  const description = html`<p>
      ${renderText(line.title)} ${line.isMarkedUntaxed && html`<span class="tag">Not taxed</span>`}
    </p>
    ${line.paintDetails && html`<p class="detail">${line.paintDetails}</p>`}`;
  return renderRow('line', description, line.figures);
}

/** The heading shares a block with the first line, so that it never ends a page. */
function renderGroup({ heading, lines }: PrintedGroup): Markup[] {
  const size = heading?.size ? html`<span class="size">${heading.size}</span>` : null;
  const headingRow =
    heading && renderRow('section', html`${heading.name} ${size}`, heading.figures);
  return lines.map((line, index) =>
    renderUnsplitBlock(line.title, html`${index === 0 && headingRow}${renderLine(line)}`),
  );
}

/** Rows are blocks, for page breaks on iOS. The table around them repeats the header on Android. */
export function renderWorkTable({ figureLabels, groups }: PrintedWork): Markup {
  return html`<table class="work">
    <thead>
      <tr>
        <td>${renderRow('column-labels', html`Description`, figureLabels)}</td>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td>${groups.map(renderGroup)}</td>
      </tr>
    </tbody>
  </table>`;
}
