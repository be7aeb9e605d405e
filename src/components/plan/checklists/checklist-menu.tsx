import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import { type ReactNode } from 'react';

import { useApp } from '@/api/app-provider';
import { deleteChecklist, saveChecklist } from '@/api/plan/checklist-actions';
import { ActionSheet, IconButton, navigateBack, useDeletion, useDisclosure } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { Checklist } from '@/types/plan';

import { TextSheet } from './text-sheet';

export function ChecklistMenu({ checklist }: { checklist: Checklist }): ReactNode {
  const app = useApp();
  const menu = useDisclosure();
  const renameSheet = useDisclosure();
  const runDeletion = useDeletion();
  const deletion = {
    label: t('checklists.delete'),
    title: t('common.deleteNamed', { name: checklist.title }),
    message: t('checklists.deleteMessage'),
    onDelete: () => deleteChecklist(app, checklist),
  };

  async function confirmDeletion(): Promise<void> {
    if (await runDeletion(deletion)) navigateBack();
  }

  return (
    <>
      <IconButton icon={EllipsisIcon} label={t('common.moreActions')} onPress={menu.onOpen} />
      <ActionSheet
        {...menu}
        title={checklist.title}
        actions={[
          { icon: PencilIcon, label: t('checklists.rename'), onPress: renameSheet.onOpen },
          { icon: TrashIcon, color: 'error', label: deletion.label, onPress: confirmDeletion },
        ]}
      />
      <TextSheet
        {...renameSheet}
        title={t('checklists.rename')}
        initialText={checklist.title}
        onSave={(title) => saveChecklist(app, { ...checklist, title })}
      />
    </>
  );
}
