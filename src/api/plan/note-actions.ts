import { updateEventData } from '@/api/events/event-data';
import type { AppContext } from '@/api/store';
import { removeById, upsertById } from '@/lib/collections';
import { toTimestamp } from '@/lib/time/timestamp';
import type { Note } from '@/types/plan';

/** A blank body deletes the note. */
export function saveNote(app: AppContext, note: Omit<Note, 'updatedAt'>): void {
  const updatedAt = toTimestamp(app.services.clock.getNowMs());
  updateEventData(app, note.eventId, (data) => ({
    ...data,
    notes:
      note.body.trim() === ''
        ? removeById(data.notes, note.id)
        : upsertById(data.notes, { ...note, updatedAt }),
  }));
}
