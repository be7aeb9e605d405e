import type { ReactNode } from 'react';

import { useEventData } from '@/api/events/current-event';
import { useTimeFormat } from '@/api/use-formats';
import { openEventScreen } from '@/components/shared/routing';
import { Card, Text, Touchable } from '@/components/ui';
import { sortBy } from '@/lib/collections';
import { joinDetails } from '@/lib/text';
import { toLocalDateTime } from '@/lib/time/zoned-time';
import type { Note } from '@/types/plan';

import { SectionScreen } from '../section-screen';

function NoteCard({ note }: { note: Note }): ReactNode {
  const { event } = useEventData();
  const time = useTimeFormat();
  const updatedAt = toLocalDateTime(Date.parse(note.updatedAt), event.timeZone);
  const [firstLine = '', ...otherLines] = note.body.trim().split(/\n+/);
  return (
    <Touchable label={firstLine} onPress={() => openEventScreen(event.id, `notes/${note.id}`)}>
      <Card className="gap-1">
        <Text variant="body-strong" numberOfLines={2}>
          {firstLine}
        </Text>
        {otherLines.length > 0 && (
          <Text color="muted-foreground" numberOfLines={3}>
            {otherLines.join('\n')}
          </Text>
        )}
        <Text variant="footnote" className="pt-1.5">
          {joinDetails([time.formatDate(updatedAt, 'monthDay'), time.formatTime(updatedAt)])}
        </Text>
      </Card>
    </Touchable>
  );
}

export function NotesScreen(): ReactNode {
  const { event, notes } = useEventData();
  const latestFirst = sortBy(notes, ({ updatedAt }) => updatedAt).reverse();
  return (
    <SectionScreen
      section="notes"
      isEmpty={notes.length === 0}
      onAdd={() => openEventScreen(event.id, 'notes/new')}
    >
      {latestFirst.map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
    </SectionScreen>
  );
}
