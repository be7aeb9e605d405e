import { sortBy } from '@/lib/collections';
import { normalizeSearchText } from '@/lib/text';
import type { Contact } from '@/types/contact';

/** The kinds that belong to the plan, in display order. People met are kept apart. */
export const KEY_CONTACT_KINDS = ['handler', 'organizer', 'other'] as const;

type KeyContact = Contact & { kind: (typeof KEY_CONTACT_KINDS)[number] };

function isKeyContact(contact: Contact): contact is KeyContact {
  return contact.kind !== 'met';
}

/** Sorted by kind, then by name. */
export function listKeyContacts(contacts: readonly Contact[]): KeyContact[] {
  const contactsByName = sortBy(contacts.filter(isKeyContact), ({ name }) =>
    normalizeSearchText(name)
  );
  return sortBy(contactsByName, ({ kind }) => KEY_CONTACT_KINDS.indexOf(kind));
}

/** The most recently met person comes first. */
export function listPeopleMet(contacts: readonly Contact[]): Contact[] {
  return sortBy(
    contacts.filter(({ kind }) => kind === 'met'),
    ({ metAt = '' }) => metAt
  ).reverse();
}

/** Returns the handler to call, or else the organizer. */
export function findContactToCall(contacts: readonly Contact[]): KeyContact | undefined {
  return listKeyContacts(contacts).find(
    ({ kind, phone }) => kind !== 'other' && phone !== undefined
  );
}
