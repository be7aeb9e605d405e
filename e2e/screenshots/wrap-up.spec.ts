import { test } from '../support/fixtures';

test('results', async ({ app }) => {
  await app.openPath('/events/harbor/wrap-up', { scenario: 'edge-cases' });
  await app.captureScreen('wrap-up-edge-cases');
  await app.openPath('/events/harbor/wrap-up');
  await app.captureScreen('wrap-up-results');
  await app.scrollToText('Share selected');
  await app.captureScreen('wrap-up-results-end');
  await app.openNewEvent();
  await app.pressControls('Wrap-up');
  await app.captureScreen('wrap-up-empty');
});

test('exports', async ({ app }) => {
  await app.openPath('/events/harbor/report');
  await app.captureScreen('wrap-up-report');
  await app.openPath('/events/kanto/statement');
  await app.captureScreen('wrap-up-statement');
  await app.openPath('/events/harbor/one-sheet');
  await app.captureScreen('wrap-up-one-sheet');
  await app.openPath('/events/harbor/share');
  await app.pressControls('Travel');
  await app.captureScreen('wrap-up-share-text');
  await app.pressControls('PDF');
  await app.captureScreen('wrap-up-share-pdf');
  await app.pressControls('Travel', 'Schedule');
  await app.captureScreen('wrap-up-share-nothing');
});
