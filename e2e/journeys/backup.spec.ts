import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

async function downloadBackup(app) {
  await app.openPath('/settings');
  await app.pressControls('Back up now');
  return app.downloadFile('Save to a folder');
}

test('writes a backup that unzip accepts', async ({ app }) => {
  const { path } = await downloadBackup(app);

  expect(execFileSync('unzip', ['-t', path], { encoding: 'utf8' })).toContain('No errors detected');
});

test('restores a backup into an empty app', async ({ app }) => {
  const { name, path } = await downloadBackup(app);
  await app.openPath('/', { scenario: 'empty' });

  await app.pressControls('Restore a backup');
  await app.chooseFile('Choose a backup', name, readFileSync(path));
  await app.pressControls('Restore this backup', 'Replace all data');

  await expect(app.getControl(/^Kanto Art Market/)).toBeVisible();
});
