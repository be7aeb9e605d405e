import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEventData } from '@/api/events/current-event';
import { openEventScreen } from '@/components/shared/routing';
import { Badge, Card, Chevron, IconTile, ProgressRing, Text, Touchable } from '@/components/ui';
import { calculateProgress } from '@/lib/checklists/checklists';
import { groupBy, sortBy } from '@/lib/collections';
import { listKeyContacts } from '@/lib/contacts/contacts';
import { t } from '@/lib/i18n';
import type { Contact } from '@/types/contact';

import { type PlanSection, SECTION_STYLES } from '../section-styles';

type SectionTileProps = {
  section: PlanSection;
  summary: string | false | undefined;
  leading?: ReactNode;
  badge?: ReactNode;
};

function SectionTile({ section, summary, leading, badge }: SectionTileProps): ReactNode {
  const eventId = useEventData().event.id;
  const title = t(`${section}.title`);
  const summaryText = summary || t('common.noneYet');
  return (
    <Touchable
      label={`${title}, ${summaryText}`}
      onPress={() => openEventScreen(eventId, section)}
      className="flex-1"
    >
      <Card className="grow justify-between">
        <View className="flex-row flex-wrap items-center justify-between gap-y-1">
          {leading || <IconTile {...SECTION_STYLES[section]} />}
          {badge || <Chevron />}
        </View>
        <View>
          <Text variant="body-strong">{title}</Text>
          <Text variant="caption" numberOfLines={section === 'notes' ? 1 : 2}>
            {summaryText}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

/** `1 handler, 2 organizers` */
function summarizeContacts(contacts: readonly Contact[]): string {
  const groups = groupBy(listKeyContacts(contacts), ({ kind }) => kind);
  return [...groups]
    .map(([kind, { length }]) => t(`contacts.counts.${kind}`, { count: length }))
    .join(', ');
}

export function SectionTiles(): ReactNode {
  const { contacts, documents, notes, checklists, checklistItems } = useEventData();
  const unsignedCount = documents.filter(({ status }) => status !== 'signed').length;
  const latestNote = sortBy(notes, ({ updatedAt }) => updatedAt).at(-1);
  const progress = calculateProgress(checklistItems);
  return (
    <>
      <View className="flex-row gap-3">
        <SectionTile section="contacts" summary={summarizeContacts(contacts)} />
        <SectionTile
          section="documents"
          summary={documents.length > 0 && t('documents.count', { count: documents.length })}
          badge={
            unsignedCount > 0 && (
              <Badge tone="warning" label={t('documents.unsigned', { count: unsignedCount })} />
            )
          }
        />
      </View>
      <View className="flex-row gap-3">
        <SectionTile section="notes" summary={latestNote?.body.trim().split('\n')[0]} />
        <SectionTile
          section="checklists"
          summary={checklists.length > 0 && progress.label}
          leading={checklistItems.length > 0 && <ProgressRing size={40} {...progress} />}
        />
      </View>
    </>
  );
}
