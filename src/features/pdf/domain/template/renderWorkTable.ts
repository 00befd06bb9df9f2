import type { PrintedGroup, PrintedLine, PrintedWork } from '../printedWork';
import { isShortBlock, renderBlock, renderText } from './blocks';
import { html, type Markup } from './html';

const FIGURE_CHARACTER_WIDTH_PX = 8;
const MIN_FIGURE_LENGTH = 12;

/** Each row is laid out alone, so the columns align only if all are as wide as the longest figure. */
function calculateFigureWidth(groups: readonly PrintedGroup[]): number {
  const figures = groups.flatMap(({ heading, lines }) => [
    ...(heading?.figures ?? []),
    ...lines.flatMap(line => line.figures),
  ]);
  const maxLength = Math.max(MIN_FIGURE_LENGTH, ...figures.map(figure => figure.length));
  return maxLength * FIGURE_CHARACTER_WIDTH_PX;
}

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

/** A short section stays on one page. In a long one, the heading stays with the first line. */
function renderGroup({ heading, lines }: PrintedGroup): Markup {
  const size = heading?.size ? html`<span class="size">${heading.size}</span>` : null;
  const headingRow =
    heading && renderRow('section', html`${heading.name} ${size}`, heading.figures);
  const rows = lines.map((line, index) =>
    renderBlock(isShortBlock([line.title]), html`${index === 0 && headingRow}${renderLine(line)}`),
  );
  return renderBlock(heading !== null && isShortBlock(lines.map(line => line.title)), rows);
}

/** Rows are blocks, for page breaks on iOS. The table around them repeats the header on Android. */
export function renderWorkTable({ figureLabels, groups }: PrintedWork): Markup {
  const figureWidth = `${calculateFigureWidth(groups)}px`;
  return html`<table class="work" style="--figure-width: ${figureWidth}">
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
