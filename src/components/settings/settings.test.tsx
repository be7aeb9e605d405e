import { createServicesWith, listFiles, mockPickedFile } from '@test/support/app';
import { createArchive } from '@test/support/backup';
import { fillFields, getControl, pressControls, renderApp } from '@test/support/render-app';
import { act, screen } from 'expo-router/testing-library';

async function readLastBackupAt({ settingsStorage }) {
  return JSON.parse(await settingsStorage.readSettings())?.lastBackupAt;
}

it('applies the default currency to a new event', async () => {
  await renderApp();

  await pressControls('Settings', /^Default currency/);
  await fillFields({ 'Search by name or country': 'euro' });
  await pressControls('Euro, EUR', 'Back', 'New event');

  expect(getControl('Currency, EUR')).toBeOnTheScreen();
});

it('refreshes permissions without prompting on return from the system settings', async () => {
  const { permissions, appLifecycle } = await renderApp('/settings');
  permissions.statuses.camera = 'granted';

  await act(async () => appLifecycle.emitValue(true));

  expect(screen.getByText('Allowed')).toBeOnTheScreen();
  expect(permissions.requestAccess).not.toHaveBeenCalled();
});

describe('lastBackupAt', () => {
  it.each([
    [['Save to a folder'], '2027-03-06T21:15:00.000Z'],
    [['Share the file', 'Yes, it’s saved'], '2027-03-06T21:15:00.000Z'],
    [['Share the file', 'Not yet'], undefined],
  ])('after %j is %p', async (controlNames, expected) => {
    const services = await renderApp('/settings');

    await pressControls('Back up now', ...controlNames);

    expect(await readLastBackupAt(services)).toBe(expected);
  });

  it('stays unset when the directory picker is cancelled', async () => {
    const services = await renderApp('/settings');
    services.directoryExport.saveFile.mockResolvedValue('cancelled');

    await pressControls('Back up now', 'Save to a folder');

    expect(await readLastBackupAt(services)).toBeUndefined();
  });
});

describe('restore review', () => {
  async function renderReview() {
    jest.useRealTimers();
    const services = createServicesWith({});
    mockPickedFile(services, 'backup.zip', await createArchive(services));
    services.fileSystem.writeText('documents/data/harbor/sales.jsonl', '{}');
    await renderApp('/settings', services);
    await pressControls(/^Restore a backup/, 'Choose a backup');
    return services;
  }

  it('names an unreadable event that would be replaced', async () => {
    await renderReview();

    expect(screen.getByText(/Also deleted.*Harbor City Comic Con/)).toBeOnTheScreen();
  });

  it('deletes the staged files when the user leaves', async () => {
    const services = await renderReview();

    await pressControls('Back');

    expect(listFiles(services, 'staging')).toEqual([]);
  });
});

describe('calendar export', () => {
  it('is disabled with a message when access is denied', async () => {
    const { permissions } = await renderApp('/settings/calendar', createServicesWith({}));
    permissions.answers.calendar = 'denied';

    await pressControls('Allow calendar access', /^Event dates/);

    expect(screen.getByText(/Calendar access is off/)).toBeOnTheScreen();
    expect(getControl('Export 1 entry')).toBeDisabled();
  });

  it('has a state for no writable calendar', async () => {
    const { calendar } = await renderApp('/settings/calendar', createServicesWith({}));
    calendar.listWritableCalendars = async () => [];

    await pressControls('Allow calendar access');

    expect(screen.getByText('No calendar to add to')).toBeOnTheScreen();
  });

  it('adds entries to the chosen calendar', async () => {
    const { calendar } = await renderApp('/settings/calendar', createServicesWith({}));

    await pressControls(
      'Allow calendar access',
      /^Calendar,/,
      /^Work/,
      'Select all',
      'Export 1 entry'
    );

    expect([...calendar.entries.values()]).toMatchObject([{ calendarId: 'work' }]);
  });
});
