import { joinDetails } from '@/lib/text';

import type { Report, TableSection } from './report';

function renderSection({ title, columns, rows }: TableSection): string {
  const hasGroups = columns[0]?.style === 'group';
  const lines = rows.flatMap((row) => {
    const cells = hasGroups ? row.slice(1) : row;
    const line = `• ${joinDetails(cells.flatMap((cell) => cell.split('\n')))}`;
    return hasGroups && row[0] ? [row[0], line] : [line];
  });
  return [title.toUpperCase(), ...lines].join('\n');
}

/** Plain text for a chat message. */
export function renderText({ title, subtitle, sections }: Report<TableSection>): string {
  return [`${title}\n${subtitle}`, ...sections.map(renderSection)].join('\n\n');
}
