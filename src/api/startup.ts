import { loadEvents } from './events/actions';
import { takeFormDraft } from './photos/form-draft';
import { loadSettings } from './settings/actions';
import { deleteTemporaryFiles, recoverDataDirectory } from './storage/data-directory';
import type { AppContext } from './store';

export async function startApp(app: AppContext): Promise<void> {
  const { fileSystem } = app.services;
  recoverDataDirectory(fileSystem);
  loadEvents(app);

  // A draft may reference photos that are still in the temporary directory.
  const formDraft = takeFormDraft(app.services);
  if (formDraft) app.store.setState({ formDraft });
  else deleteTemporaryFiles(fileSystem);

  await loadSettings(app);
}
