import { escape } from 'html-escaper';

import { PRINT_STYLES } from './print-styles';
import type {
  ChartSection,
  Column,
  FiguresSection,
  ImagesSection,
  Report,
  ReportSection,
  TableSection,
} from './report';

/** A section of at most this many rows moves to the next page whole. */
const MAX_UNBROKEN_ROW_COUNT = 8;

function renderTitledSection(title: string, rowCount: number, bodyHtml: string): string {
  const className = rowCount <= MAX_UNBROKEN_ROW_COUNT ? 'short' : 'long';
  return `<section class="${className}"><h2>${escape(title)}</h2>${bodyHtml}</section>`;
}

function renderColumnWidths(widthPercents: number[]): string {
  return `<colgroup>${widthPercents.map((width) => `<col style="width:${width}%">`).join('')}</colgroup>`;
}

function renderCells(tag: 'td' | 'th', cells: string[], columns: Column[]): string {
  return cells
    .map((cell, index) => `<${tag} class="${columns[index]?.style ?? ''}">${escape(cell)}</${tag}>`)
    .join('');
}

function renderTable({ title, columns, rows, totalRow }: TableSection): string {
  const headers = columns.map(({ header = '' }) => header);
  const widths = renderColumnWidths(columns.map(({ widthPercent }) => widthPercent));
  const head = headers.some(Boolean)
    ? `<thead><tr>${renderCells('th', headers, columns)}</tr></thead>`
    : '';
  const body = rows.map((row) => `<tr>${renderCells('td', row, columns)}</tr>`).join('');
  const total = totalRow ? `<tr class="total">${renderCells('td', totalRow, columns)}</tr>` : '';
  return renderTitledSection(
    title,
    rows.length,
    `<table>${widths}${head}<tbody>${body}${total}</tbody></table>`
  );
}

function renderChart({ title, bars }: ChartSection): string {
  const rows = bars.map(
    ({ label, detail, value, fraction }) =>
      `<tr><td>${escape(label)}</td><td><div class="bar" style="width:${(fraction * 100).toFixed(1)}%"></div></td>` +
      `<td class="end">${escape(detail)}</td><td class="end">${escape(value)}</td></tr>`
  );
  return renderTitledSection(
    title,
    bars.length,
    `<table>${renderColumnWidths([18, 47, 15, 20])}${rows.join('')}</table>`
  );
}

function renderFigures({ figures }: FiguresSection): string {
  const cells = figures.map(
    ({ label, value }) =>
      `<div class="figure"><span>${escape(label)}</span><strong>${escape(value)}</strong></div>`
  );
  return `<section class="figures">${cells.join('')}</section>`;
}

function renderImages({ title, images }: ImagesSection): string {
  const figures = images.map(
    ({ caption, jpegBase64 }) =>
      `<figure><figcaption>${escape(caption)}</figcaption><img alt="" src="data:image/jpeg;base64,${jpegBase64}"></figure>`
  );
  return renderTitledSection(title, images.length, figures.join(''));
}

function renderSection(section: ReportSection): string {
  switch (section.kind) {
    case 'table':
      return renderTable(section);
    case 'chart':
      return renderChart(section);
    case 'figures':
      return renderFigures(section);
    case 'images':
      return renderImages(section);
  }
}

/** Returns a self-contained document. Every string of `report` is escaped here. */
export function renderHtml({ label, title, subtitle, sections }: Report): string {
  return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${escape(title)}</title><style>${PRINT_STYLES}</style></head>
<body>
${label ? `<p class="label">${escape(label)}</p>` : ''}
<h1>${escape(title)}</h1>
<p class="subtitle">${escape(subtitle)}</p>
${sections.map(renderSection).join('\n')}
</body>
</html>`;
}
