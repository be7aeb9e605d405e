import { updateEventData } from '@/api/events/event-data';
import type { AppContext } from '@/api/store';
import { removeById, upsertById } from '@/lib/collections';
import type { Contact } from '@/types/contact';

export function saveContact(app: AppContext, contact: Contact): void {
  updateEventData(app, contact.eventId, (data, importAttachment) => {
    const photoUris = contact.photoUris.map(importAttachment);
    return { ...data, contacts: upsertById(data.contacts, { ...contact, photoUris }) };
  });
}

export function deleteContact(app: AppContext, { eventId, id }: Contact): void {
  updateEventData(app, eventId, (data) => ({ ...data, contacts: removeById(data.contacts, id) }));
}
