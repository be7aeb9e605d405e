import { readFileSync } from 'node:fs';

import { test } from '../support/fixtures';

test('settings', async ({ app }) => {
  await app.openPath('/settings', { simulate: 'denied' });
  await app.captureScreen('settings-main');
  await app.scrollToText('About');
  await app.captureScreen('settings-permissions-denied');
  await app.pressControls('About');
  await app.captureScreen('settings-about');
  await app.pressControls('Back', /^Appearance/);
  await app.captureScreen('settings-appearance');
});

test('backup and restore', async ({ app }) => {
  await app.openPath('/settings');
  await app.pressControls('Back up now');
  await app.captureScreen('settings-backup-running', 50);
  await app.captureScreen('settings-backup-ready', 2000);
  const backup = await app.downloadFile('Share the file');
  await app.captureScreen('settings-backup-confirm');
  await app.pressControls('Not yet', /^Restore a backup/);
  await app.captureScreen('settings-restore');
  await app.chooseFile('Choose a backup', 'notes.txt', 'not a zip');
  await app.captureScreen('settings-restore-refused');
  await app.chooseFile('Choose a backup', backup.name, readFileSync(backup.path));
  await app.captureScreen('settings-restore-review', 2000);
  await app.pressControls('Restore this backup');
  await app.captureScreen('settings-restore-confirm');
});

test('calendar export', async ({ app }) => {
  await app.openPath('/settings/calendar', { simulate: 'denied' });
  await app.captureScreen('settings-calendar-denied');
  await app.openPath('/settings/calendar', { simulate: 'no-calendar' });
  await app.captureScreen('settings-calendar-permission');
  await app.pressControls('Allow calendar access');
  await app.captureScreen('settings-calendar-none');
  await app.openPath('/settings/calendar');
  await app.pressControls('Allow calendar access', /^Calendar,/);
  await app.captureScreen('settings-calendar-picker');
  await app.pressControls(/^Work/, /^Load-in/, /^Making/, 'Export 2 entries');
  await app.captureScreen('settings-calendar-result');
});
