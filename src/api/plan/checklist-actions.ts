import { updateEventData } from '@/api/events/event-data';
import type { AppContext } from '@/api/store';
import { listChecklistItems } from '@/lib/checklists/checklists';
import { removeById, upsertById } from '@/lib/collections';
import type { Checklist, ChecklistItem } from '@/types/plan';

type ItemsUpdater = (items: ChecklistItem[]) => Omit<ChecklistItem, 'order'>[];

function omitItemsOf(items: readonly ChecklistItem[], checklist: Checklist): ChecklistItem[] {
  return items.filter(({ checklistId }) => checklistId !== checklist.id);
}

/** Saves `checklist` and its items in one write. An item's `order` becomes its index in the result. */
export function saveChecklist(
  app: AppContext,
  checklist: Checklist,
  updateItems: ItemsUpdater = (items) => items
): void {
  updateEventData(app, checklist.eventId, (data) => {
    const items = updateItems(listChecklistItems(data.checklistItems, checklist.id)).map(
      (item, order) => ({ ...item, order })
    );
    return {
      ...data,
      checklists: upsertById(data.checklists, checklist),
      checklistItems: [...omitItemsOf(data.checklistItems, checklist), ...items],
    };
  });
}

export function addChecklistItems(
  app: AppContext,
  checklist: Checklist,
  texts: readonly string[]
): void {
  const newItems = texts.map((text) => ({
    id: app.services.createId(),
    checklistId: checklist.id,
    text,
    done: false,
  }));
  saveChecklist(app, checklist, (items) => [...items, ...newItems]);
}

export function deleteChecklist(app: AppContext, checklist: Checklist): void {
  updateEventData(app, checklist.eventId, (data) => ({
    ...data,
    checklists: removeById(data.checklists, checklist.id),
    checklistItems: omitItemsOf(data.checklistItems, checklist),
  }));
}
