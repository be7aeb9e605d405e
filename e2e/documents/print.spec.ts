import { readFileSync } from 'node:fs';

import { test } from '../support/fixtures';

const EVENTS = [
  { size: 'empty', scenario: 'edge-cases', eventId: 'blank' },
  { size: 'usual', scenario: 'sample', eventId: 'harbor' },
  { size: 'guest', scenario: 'sample', eventId: 'kanto' },
  { size: 'large', scenario: 'edge-cases', eventId: 'ended' },
];

const OPTIONS_BY_SCREEN = { report: [], 'one-sheet': ['Travel', 'Finance totals'], statement: [] };

for (const { size, scenario, eventId } of EVENTS) {
  for (const [screenPath, options] of Object.entries(OPTIONS_BY_SCREEN)) {
    test(`${screenPath}: ${size}`, async ({ app, context }) => {
      await app.openPath(`/events/${eventId}/${screenPath}`, { scenario });
      await app.pressControls(...options);
      const { path } = await app.downloadFile('Share PDF');

      const documentPage = await context.newPage();
      await documentPage.setContent(readFileSync(path, 'utf8'));
      await documentPage.pdf({
        path: `screenshots/documents/${screenPath}-${size}.pdf`,
        preferCSSPageSize: true,
      });
    });
  }
}
