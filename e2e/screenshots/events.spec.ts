import { test } from '../support/fixtures';

test('events list', async ({ app }) => {
  for (const scenario of ['sample', 'empty', 'edge-cases']) {
    await app.openPath('/', { scenario });
    await app.captureScreen(`events-list-${scenario}`);
  }
  await app.scrollToText('Past');
  await app.captureScreen('events-list-edge-cases-end');
});

test('new event', async ({ app }) => {
  await app.openPath('/', { scenario: 'empty' });
  await app.pressControls('Create event');
  await app.fillFields({
    'Event name': 'Harbor City Comic Con',
    'Venue name': 'Harbor Convention Center',
    'Venue address': '800 Pike St, Seattle, WA',
    City: 'Seattle',
  });
  await app.pickDateTime(/^Ends/, '2027-03-04');
  await app.captureScreen('events-editor-error');
  await app.pressControls('Close');
  await app.captureScreen('events-editor-discard');
  await app.pressControls('Keep editing', /^Starts/);
  await app.captureScreen('events-editor-date');
  await app.pressControls('Done', /^Time zone/);
  await app.captureScreen('events-editor-zones');
  await app.fillFields({ 'Search by city or country': 'Atlantis' });
  await app.captureScreen('events-editor-zones-no-results');
});

test('event editor with a full disk', async ({ app }) => {
  await app.openPath('/events/harbor/edit', { simulate: 'full-disk' });
  await app.pressControls('Delete event');
  await app.captureScreen('events-delete');
  await app.pressControls('Cancel', 'Save event');
  await app.captureScreen('events-editor-full-disk');
});

for (const [state, simulate, query] of [
  ['hint', '', ''],
  ['results', '', 'Pike'],
  ['no-results', '', 'Nowhere'],
  ['searching', 'slow-search', '800 Pike St'],
  ['unavailable', 'failing-search', '800 Pike St'],
  ['offline', 'offline', '800 Pike St'],
]) {
  test(`place search: ${state}`, async ({ app }) => {
    await app.openPath('/events/new', { scenario: 'empty', simulate });
    await app.pressControls(/^Search places/);
    await app.fillFields({ 'Place or address': query });
    await app.captureScreen(`places-${state}`, 900);
  });
}

test('copy from another event', async ({ app }) => {
  await app.openPath('/events/kanto/copy');
  await app.captureScreen('events-copy');
  await app.pressControls('Review prices');
  await app.fillFields({ 'Price of Frog charm': '14.5' });
  await app.captureScreen('events-copy-prices');
});

test('not found', async ({ app }) => {
  await app.openPath('/events/deleted/plan');
  await app.captureScreen('events-not-found');
});
