import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
  ScaleDecorator,
} from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

import { useApp } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { saveChecklist } from '@/api/plan/checklist-actions';
import { RecordRoute } from '@/components/shared/routing';
import {
  attemptWrite,
  Card,
  EmptyState,
  KeyboardScreen,
  ProgressBar,
  RowGroupItem,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { calculateProgress, listChecklistItems, moveItem } from '@/lib/checklists/checklists';
import { t } from '@/lib/i18n';
import type { Checklist, ChecklistItem } from '@/types/plan';

import { AddItemBar } from './add-item-bar';
import { ChecklistItemRow } from './checklist-item-row';
import { ChecklistMenu } from './checklist-menu';

/** Without an activation distance, the scroll handler cancels a drag. */
const DRAG_ACTIVATION_DISTANCE = 5;

/** Limits the pan gesture to the handles. Elsewhere it would activate before the scroll view. */
const DRAG_HANDLE_AREA = { right: 0, width: 68 };

function ProgressCard({ items }: { items: ChecklistItem[] }): ReactNode {
  const progress = calculateProgress(items);
  return (
    <Card className="mb-3 mt-1">
      <View className="flex-row items-center justify-between">
        <Text variant="title">{progress.label}</Text>
        <Text variant="body-strong" color="primary">
          {progress.percentText}
        </Text>
      </View>
      <ProgressBar {...progress} />
    </Card>
  );
}

function ChecklistEditor({ checklist }: { checklist: Checklist }): ReactNode {
  const app = useApp();
  const items = listChecklistItems(useEventData().checklistItems, checklist.id);
  const listRef = useRef<FlatList<ChecklistItem>>(null);
  const hasNewItemRef = useRef(false);

  function reorderItem(sourceIndex: number, targetIndex: number): void {
    attemptWrite(() =>
      saveChecklist(app, checklist, (current) => moveItem(current, sourceIndex, targetIndex))
    );
  }

  function revealNewItem(): void {
    if (hasNewItemRef.current) listRef.current?.scrollToEnd();
    hasNewItemRef.current = false;
  }

  function renderItem({ item, drag, isActive }: RenderItemParams<ChecklistItem>): ReactNode {
    const index = items.indexOf(item);
    return (
      <ScaleDecorator activeScale={1.03}>
        <RowGroupItem
          isFirst={isActive || index === 0}
          isLast={isActive || index === items.length - 1}
          className={isActive ? 'bg-surface-variant' : 'bg-surface'}
        >
          <ChecklistItemRow
            checklist={checklist}
            item={item}
            onDragStart={drag}
            onMove={(indexOffset) => reorderItem(index, index + indexOffset)}
          />
        </RowGroupItem>
      </ScaleDecorator>
    );
  }

  return (
    <KeyboardScreen>
      <ScreenHeader title={checklist.title} action={<ChecklistMenu checklist={checklist} />} />
      {items.length === 0 ? (
        <EmptyState
          icon={ListChecksIcon}
          title={t('checklists.noItems.title')}
          message={t('checklists.noItems.message')}
        />
      ) : (
        <DraggableFlatList
          ref={listRef}
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={renderItem}
          ListHeaderComponent={<ProgressCard items={items} />}
          activationDistance={DRAG_ACTIVATION_DISTANCE}
          dragHitSlop={DRAG_HANDLE_AREA}
          onDragBegin={app.services.haptics.playSelection}
          onDragEnd={({ from, to }) => reorderItem(from, to)}
          onContentSizeChange={revealNewItem}
          keyboardShouldPersistTaps="handled"
          containerStyle={{ flex: 1 }}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 12 }}
        />
      )}
      <AddItemBar
        checklist={checklist}
        onAdded={() => {
          hasNewItemRef.current = true;
        }}
      />
    </KeyboardScreen>
  );
}

export function ChecklistScreen(): ReactNode {
  return (
    <RecordRoute records={useEventData().checklists}>
      {(checklist) => <ChecklistEditor checklist={checklist} />}
    </RecordRoute>
  );
}
