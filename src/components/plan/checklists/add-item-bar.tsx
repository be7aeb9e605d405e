import PlusIcon from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useApp } from '@/api/app-provider';
import { addChecklistItems } from '@/api/plan/checklist-actions';
import { attemptWrite, IconButton, Input, ScreenFooter, useDiscardGuard } from '@/components/ui';
import { splitItemTexts } from '@/lib/checklists/checklists';
import { t } from '@/lib/i18n';
import type { Checklist } from '@/types/plan';

/** The input is multiline because a single-line input would join pasted lines. */
export function AddItemBar({
  checklist,
  onAdded,
}: {
  checklist: Checklist;
  onAdded: () => void;
}): ReactNode {
  const app = useApp();
  const [text, setText] = useState('');
  useDiscardGuard(text.trim() !== '', () => false);

  function addItems(itemsText: string): void {
    const itemTexts = splitItemTexts(itemsText);
    if (itemTexts.length > 0 && !attemptWrite(() => addChecklistItems(app, checklist, itemTexts)))
      return;
    setText('');
    onAdded();
  }

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText.includes('\n')) addItems(nextText);
  }

  return (
    <ScreenFooter>
      <Input
        multiline
        numberOfLines={1}
        label={t('checklists.addItem')}
        placeholder={t('checklists.addItem')}
        value={text}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={() => addItems(text)}
        className="flex-1"
      />
      <IconButton
        icon={PlusIcon}
        variant="primary"
        label={t('common.add')}
        onPress={() => addItems(text)}
      />
    </ScreenFooter>
  );
}
