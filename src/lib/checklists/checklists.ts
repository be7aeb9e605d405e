import { sortBy } from '@/lib/collections';
import { t } from '@/lib/i18n';
import type { ChecklistItem } from '@/types/plan';

type Progress = { fraction: number; percentText: string; label: string };

/** A bullet, a number or a checkbox at the start of a pasted line. */
const LIST_MARKER_PATTERN = /^(([-*•◦☐–]|\d+[.)]|\[[ x]?\])\s+)+/i;

export function listChecklistItems(
  items: readonly ChecklistItem[],
  checklistId: string
): ChecklistItem[] {
  return sortBy(
    items.filter((item) => item.checklistId === checklistId),
    ({ order }) => order
  );
}

export function calculateProgress(items: readonly ChecklistItem[]): Progress {
  const doneCount = items.filter(({ done }) => done).length;
  const fraction = items.length === 0 ? 0 : doneCount / items.length;
  return {
    fraction,
    percentText: `${Math.round(fraction * 100)}%`,
    label: t('checklists.progress', { doneCount, itemCount: items.length }),
  };
}

/** Returns one item text for each non-blank line. */
export function splitItemTexts(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim().replace(LIST_MARKER_PATTERN, ''))
    .filter(Boolean);
}

/** A `targetIndex` outside the list moves the item to the nearest end. */
export function moveItem<T>(items: readonly T[], sourceIndex: number, targetIndex: number): T[] {
  const reorderedItems = [...items];
  const movedItems = reorderedItems.splice(sourceIndex, 1);
  reorderedItems.splice(Math.max(0, targetIndex), 0, ...movedItems);
  return reorderedItems;
}
