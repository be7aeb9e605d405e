import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useApp } from '@/api/app-provider';
import { useEventData } from '@/api/events/current-event';
import { saveNote } from '@/api/plan/note-actions';
import { useRecordId } from '@/api/use-record-id';
import { useDiscardGuard } from '@/components/ui';
import { describeWriteError } from '@/lib/errors';
import type { Note } from '@/types/plan';

type NoteAutosave = {
  body: string;
  isSaved: boolean;
  saveError: string | undefined;
  setBody: (body: string) => void;
  deleteNote: () => void;
};

const AUTOSAVE_INTERVAL_MS = 500;

/** Saves while the user types, on leaving the screen, and on leaving the app. */
export function useNoteAutosave(note: Note | undefined): NoteAutosave {
  const app = useApp();
  const id = useRecordId(note);
  const eventId = useEventData().event.id;
  const [body, setBody] = useState(note?.body ?? '');
  const [savedBody, setSavedBody] = useState(body);
  const [saveError, setSaveError] = useState<string>();
  const isDeletedRef = useRef(false);
  const isSaved = body === savedBody;

  function saveBody(): boolean {
    if (isDeletedRef.current) return true;
    try {
      saveNote(app, { id, eventId, body });
      setSavedBody(body);
      setSaveError(undefined);
      return true;
    } catch (error) {
      setSaveError(describeWriteError(error));
      return false;
    }
  }

  function deleteNote(): void {
    saveNote(app, { id, eventId, body: '' });
    isDeletedRef.current = true;
  }

  const saveLatestBody = useEffectEvent(saveBody);
  useEffect(() => {
    if (isSaved) return undefined;
    const timer = setInterval(() => saveLatestBody(), AUTOSAVE_INTERVAL_MS);
    const removeListener = app.services.appLifecycle.addListener(() => saveLatestBody());
    return () => {
      clearInterval(timer);
      removeListener();
    };
  }, [app, isSaved]);

  useDiscardGuard(!isSaved, saveBody);

  return { body, isSaved, saveError, setBody, deleteNote };
}
