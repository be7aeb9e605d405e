import { test } from '../support/fixtures';

test('timeline', async ({ app }) => {
  await app.openPath('/events/harbor/travel');
  await app.captureScreen('travel-timeline-current');
  await app.scrollToText('AUS');
  await app.captureScreen('travel-timeline');
  await app.openPath('/events/kanto/travel');
  await app.pressControls('Directions');
  await app.captureScreen('travel-directions');
  await app.openPath('/events/desert/travel');
  await app.captureScreen('travel-empty');
  await app.pressControls('Add travel');
  await app.captureScreen('travel-menu');
});

test('forms', async ({ app }) => {
  for (const type of ['hotel', 'car', 'ground']) {
    await app.openPath(`/events/harbor/segments/new/${type}`);
    await app.captureScreen(`travel-form-${type}`);
  }
  await app.openPath('/events/harbor/segments/new/flight');
  await app.fillFields({ 'From airport': 'HND', 'To airport': 'QQQ' });
  await app.captureScreen('travel-form-flight');
});
