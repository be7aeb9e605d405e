import GripVerticalIcon from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { useApp } from '@/api/app-provider';
import { saveChecklist } from '@/api/plan/checklist-actions';
import { attemptWrite, CheckMark, Icon, Text, Touchable, useDisclosure } from '@/components/ui';
import { removeById, upsertById } from '@/lib/collections';
import { t } from '@/lib/i18n';
import type { Checklist, ChecklistItem } from '@/types/plan';

import { TextSheet } from './text-sheet';

type ChecklistItemRowProps = {
  checklist: Checklist;
  item: ChecklistItem;
  onDragStart: () => void;
  onMove: (indexOffset: number) => void;
};

const MOVE_ACTIONS = [
  { name: 'moveUp', label: t('checklists.moveUp') },
  { name: 'moveDown', label: t('checklists.moveDown') },
];

export function ChecklistItemRow({
  checklist,
  item,
  onDragStart,
  onMove,
}: ChecklistItemRowProps): ReactNode {
  const app = useApp();
  const sheet = useDisclosure();
  const { text, done } = item;

  function saveChanges(changes: Partial<ChecklistItem>): void {
    saveChecklist(app, checklist, (items) => upsertById(items, { ...item, ...changes }));
  }

  const moveProps = {
    accessibilityActions: MOVE_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1),
  };

  return (
    <View className="-mx-4 min-h-[54px] flex-row">
      <Touchable
        role="checkbox"
        label={text}
        aria-checked={done}
        onPress={() => attemptWrite(() => saveChanges({ done: !done }))}
        className="justify-center pl-4 pr-3"
        {...moveProps}
      >
        <CheckMark isChecked={done} />
      </Touchable>
      <Touchable
        label={t('checklists.editNamed', { text })}
        onPress={sheet.onOpen}
        className="flex-1 justify-center py-3"
      >
        <Text
          color={done ? 'muted-foreground' : 'foreground'}
          className={cn(done && 'line-through')}
        >
          {text}
        </Text>
      </Touchable>
      <Touchable
        label={t('checklists.reorder', { text })}
        onPressIn={onDragStart}
        className="w-[52px] items-center justify-center"
        {...moveProps}
      >
        <Icon icon={GripVerticalIcon} color="muted-foreground" />
      </Touchable>
      <TextSheet
        {...sheet}
        title={t('checklists.editItem')}
        initialText={text}
        onSave={(nextText) => saveChanges({ text: nextText })}
        deletion={{
          label: t('checklists.deleteItem'),
          title: t('common.deleteNamed', { name: text }),
          message: t('checklists.deleteItemMessage'),
          onDelete: () => saveChecklist(app, checklist, (items) => removeById(items, item.id)),
        }}
      />
    </View>
  );
}
