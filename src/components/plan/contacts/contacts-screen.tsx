import { Fragment, type ReactNode } from 'react';

import { useEventData } from '@/api/events/current-event';
import { ContactLinkRows } from '@/components/shared/contacts/contact-links';
import { openEventScreen } from '@/components/shared/routing';
import { Avatar, Card, Chevron, ListRow, SectionHeader, Text } from '@/components/ui';
import { groupBy } from '@/lib/collections';
import { listKeyContacts } from '@/lib/contacts/contacts';
import { t } from '@/lib/i18n';
import { joinDetails } from '@/lib/text';
import type { Contact } from '@/types/contact';

import { SectionScreen } from '../section-screen';

function ContactCard({ contact }: { contact: Contact }): ReactNode {
  return (
    <Card className="gap-0 py-0">
      <ListRow
        title={contact.name}
        subtitle={joinDetails([contact.role, contact.organization])}
        leading={<Avatar name={contact.name} />}
        trailing={<Chevron />}
        onPress={() => openEventScreen(contact.eventId, `contacts/${contact.id}`)}
      />
      {contact.notes !== undefined && <Text className="pb-3 pl-[52px]">{contact.notes}</Text>}
      <ContactLinkRows contact={contact} />
    </Card>
  );
}

export function ContactsScreen(): ReactNode {
  const { event, contacts } = useEventData();
  const contactsByKind = groupBy(listKeyContacts(contacts), ({ kind }) => kind);
  return (
    <SectionScreen
      section="contacts"
      isEmpty={contactsByKind.size === 0}
      onAdd={() => openEventScreen(event.id, 'contacts/new')}
    >
      {[...contactsByKind].map(([kind, kindContacts]) => (
        <Fragment key={kind}>
          <SectionHeader title={t(`contacts.groups.${kind}`)} />
          {kindContacts.map((contact) => (
            <ContactCard key={contact.id} contact={contact} />
          ))}
        </Fragment>
      ))}
    </SectionScreen>
  );
}
