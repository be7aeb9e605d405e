import SparklesIcon from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { addChecklistItems } from '@/api/plan/checklist-actions';
import { CopyFromEventButton } from '@/components/shared/copy-from-event-button';
import { openEventScreen } from '@/components/shared/routing';
import {
  attemptWrite,
  Button,
  Card,
  Chevron,
  ProgressBar,
  Text,
  Touchable,
  useDisclosure,
} from '@/components/ui';
import { calculateProgress, listChecklistItems, splitItemTexts } from '@/lib/checklists/checklists';
import { t } from '@/lib/i18n';
import type { Checklist } from '@/types/plan';

import { SectionScreen } from '../section-screen';
import { TextSheet } from './text-sheet';

function ChecklistCard({ checklist }: { checklist: Checklist }): ReactNode {
  const progress = calculateProgress(
    listChecklistItems(useEventData().checklistItems, checklist.id)
  );
  return (
    <Touchable
      label={`${checklist.title}, ${progress.label}`}
      onPress={() => openEventScreen(checklist.eventId, `checklists/${checklist.id}`)}
    >
      <Card>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="heading">{checklist.title}</Text>
            <Text variant="caption">{progress.label}</Text>
          </View>
          <Chevron value={progress.percentText} />
        </View>
        <ProgressBar {...progress} />
      </Card>
    </Touchable>
  );
}

export function ChecklistsScreen(): ReactNode {
  const app = useApp();
  const { event, checklists } = useEventData();
  const sheet = useDisclosure();
  const starterTitle = t(`checklists.starters.${event.role}.title`);

  function createChecklist(title: string, itemTexts: string[] = []): void {
    const checklist = { id: app.services.createId(), eventId: event.id, title };
    addChecklistItems(app, checklist, itemTexts);
    openEventScreen(event.id, `checklists/${checklist.id}`);
  }

  const starterButtonProps = {
    icon: SparklesIcon,
    label: t('checklists.useStarter'),
    onPress: () =>
      attemptWrite(() =>
        createChecklist(starterTitle, splitItemTexts(t(`checklists.starters.${event.role}.items`)))
      ),
  };

  return (
    <>
      <SectionScreen
        section="checklists"
        isEmpty={checklists.length === 0}
        onAdd={sheet.onOpen}
        emptyActions={
          <>
            <Button variant="secondary" {...starterButtonProps} />
            <CopyFromEventButton part="checklists" />
          </>
        }
      >
        {checklists.map((checklist) => (
          <ChecklistCard key={checklist.id} checklist={checklist} />
        ))}
        {!checklists.some(({ title }) => title === starterTitle) && (
          <Button variant="dashed" {...starterButtonProps} />
        )}
      </SectionScreen>
      <TextSheet {...sheet} title={t('checklists.add')} onSave={createChecklist} />
    </>
  );
}
