import PlusIcon from 'lucide-react-native/icons/plus';
import UsersIcon from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useEventData } from '@/api/events/current-event';
import { useAttachmentUri } from '@/api/events/use-attachment-uri';
import { ContactShortcut } from '@/components/shared/contacts/contact-links';
import { openEventScreen } from '@/components/shared/routing';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  IconButton,
  NoResultsState,
  SearchInput,
  Text,
  Touchable,
  VirtualList,
} from '@/components/ui';
import { listPeopleMet } from '@/lib/contacts/contacts';
import { t } from '@/lib/i18n';
import { filterByQuery, joinDetails, joinLabel } from '@/lib/text';
import type { Contact } from '@/types/contact';

import { MetAtLabel } from './met-at-label';

function getSearchText({ name, role, organization, phone, email, notes }: Contact): string {
  return [name, role, organization, phone, email, notes].join(' ');
}

function PersonCard({ person }: { person: Contact }): ReactNode {
  const photoUri = useAttachmentUri(person.eventId, person.photoUris[0]);
  const details = joinDetails([person.role, person.organization]);
  return (
    <View className="pb-3">
      <Touchable
        label={joinLabel([person.name, details])}
        onPress={() => openEventScreen(person.eventId, `people/${person.id}`)}
      >
        <Card>
          <View className="flex-row items-center gap-3 pr-12">
            <Avatar
              name={person.name}
              photoUri={photoUri}
              textVariant="heading"
              className="size-[52px]"
            />
            <View className="flex-1">
              <Text variant="body-strong">{person.name}</Text>
              {details !== '' && <Text variant="caption">{details}</Text>}
            </View>
          </View>
          {person.notes !== undefined && <Text numberOfLines={3}>{person.notes}</Text>}
          <MetAtLabel person={person} />
        </Card>
      </Touchable>
      <View className="absolute right-4 top-5">
        <ContactShortcut contact={person} />
      </View>
    </View>
  );
}

export function PeopleSection(): ReactNode {
  const { event, contacts } = useEventData();
  const [query, setQuery] = useState('');
  const people = listPeopleMet(contacts);
  const addButtonProps = {
    icon: PlusIcon,
    label: t('people.add'),
    onPress: () => openEventScreen(event.id, 'people/new'),
  };

  if (people.length === 0) {
    return (
      <EmptyState
        icon={UsersIcon}
        title={t('people.empty.title')}
        message={t('people.empty.message')}
      >
        <Button {...addButtonProps} />
      </EmptyState>
    );
  }
  return (
    <>
      <View className="flex-row items-center gap-3 px-4 pb-3 pt-1">
        <SearchInput
          label={t('people.search')}
          value={query}
          onChangeText={setQuery}
          className="flex-1"
        />
        <IconButton {...addButtonProps} variant="primary" />
      </View>
      <VirtualList
        data={filterByQuery(people, query, getSearchText)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PersonCard person={item} />}
        ListEmptyComponent={<NoResultsState query={query} />}
      />
    </>
  );
}
