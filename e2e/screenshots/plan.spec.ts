import { test } from '../support/fixtures';

const SECTIONS = ['schedule', 'contacts', 'documents', 'notes', 'checklists'];

for (const path of ['plan', ...SECTIONS]) {
  test(`${path}: populated and empty`, async ({ app }) => {
    await app.openPath(`/events/harbor/${path}`);
    await app.captureScreen(`plan-sample-${path}`);
    await app.openPath(`/events/desert/${path}`);
    await app.captureScreen(`plan-empty-${path}`);
  });
}

test('long names and a missing file', async ({ app }) => {
  for (const path of ['plan', 'schedule', 'contacts', 'documents']) {
    await app.openPath(`/events/harbor/${path}`, { scenario: 'edge-cases' });
    await app.captureScreen(`plan-edge-cases-${path}`);
  }
  await app.pressControls(/^The International/);
  await app.captureScreen('plan-edge-cases-missing-file');
});

test('venue map and a new event', async ({ app }) => {
  await app.openPath('/events/harbor/plan');
  await app.scrollToText('Directions');
  await app.captureScreen('plan-detail-venue');
  await app.openNewEvent({ scenario: 'sample' });
  await app.captureScreen('plan-detail-new-event');
});

test('schedule form', async ({ app }) => {
  await app.openPath('/events/kanto/schedule');
  await app.captureScreen('plan-detail-overnight');
  await app.pressControls(/^Drink and draw/, 'Show in my calendar');
  await app.captureScreen('plan-detail-schedule-form');
});

test('contact form', async ({ app }) => {
  await app.openPath('/events/harbor/contacts');
  await app.pressControls(/^Sam Whitlock/);
  await app.captureScreen('plan-detail-contact-form');
});

test('documents', async ({ app }) => {
  await app.openPath('/events/harbor/documents');
  await app.pressControls(/^Exhibitor agreement/);
  await app.captureScreen('plan-detail-document-pdf', 2000);
  await app.pressControls('Back', /^Table invoice/);
  await app.captureScreen('plan-detail-document-image');
  await app.pressControls('Edit document');
  await app.chooseFile('Files', 'rider.docx', 'not a PDF');
  await app.captureScreen('plan-detail-document-refused');
});

test('note editor', async ({ app }) => {
  await app.openPath('/events/harbor/notes');
  await app.pressControls(/^Load-in/);
  await app.captureScreen('plan-detail-note');
});

test('checklist', async ({ app }) => {
  await app.openPath('/events/harbor/checklists');
  await app.pressControls(/^Booth packing/);
  await app.captureScreen('plan-detail-checklist');
  await app.pressControls('Edit Price signs');
  await app.captureScreen('plan-detail-checklist-item');
  await app.pressControls('Save', 'Back', 'New checklist');
  await app.fillFields({ Name: 'Before the doors open' });
  await app.pressControls('Save');
  await app.captureScreen('plan-detail-checklist-empty');
  await app.pressControls('More actions');
  await app.captureScreen('plan-detail-checklist-menu');
});
