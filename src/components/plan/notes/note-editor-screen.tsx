import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEventData } from '@/api/events/current-event';
import { RecordRoute } from '@/components/shared/routing';
import {
  Banner,
  BareInput,
  IconButton,
  KeyboardScreen,
  navigateBack,
  ScreenHeader,
  Text,
  useDeletion,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import type { Note } from '@/types/plan';

import { useNoteAutosave } from './use-note-autosave';

export function NoteEditorScreen({ note }: { note?: Note }): ReactNode {
  const { body, isSaved, saveError, setBody, deleteNote } = useNoteAutosave(note);
  const runDeletion = useDeletion();
  const deletion = {
    label: t('notes.delete'),
    title: t('notes.deleteTitle'),
    message: t('notes.deleteMessage'),
    onDelete: deleteNote,
  };

  async function confirmDeletion(): Promise<void> {
    if (await runDeletion(deletion)) navigateBack();
  }

  return (
    <KeyboardScreen>
      <ScreenHeader
        title={t('notes.editorTitle')}
        subtitle={<Text variant="caption">{t('notes.autosave')}</Text>}
        action={
          body !== '' && (
            <IconButton icon={TrashIcon} label={deletion.label} onPress={confirmDeletion} />
          )
        }
      />
      <View className="flex-1 gap-3 px-4 pb-3">
        {!isSaved && saveError !== undefined && (
          <Banner icon={CircleAlertIcon} tone="error" title={saveError} />
        )}
        <BareInput
          multiline
          autoFocus={!note}
          label={t('notes.editorTitle')}
          placeholder={t('notes.placeholder')}
          value={body}
          onChangeText={setBody}
          className="flex-1 rounded-2xl bg-surface p-4 leading-6"
        />
      </View>
    </KeyboardScreen>
  );
}

export function EditNoteScreen(): ReactNode {
  return (
    <RecordRoute records={useEventData().notes}>
      {(note) => <NoteEditorScreen note={note} />}
    </RecordRoute>
  );
}
