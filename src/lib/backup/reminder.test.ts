import { buildEvent } from '@dev/sample-data/builders';

import { findEventNeedingBackup } from './reminder';

const event = buildEvent({ endDate: '2027-03-07' });

it.each([
  [{}, event],
  [{ lastBackupAt: '2027-03-08T07:59:00.000Z' }, event],
  [{ lastBackupAt: '2027-03-08T08:00:00.000Z' }, undefined],
  [{ backupReminderDismissedAt: '2027-03-09T00:00:00.000Z' }, undefined],
])('compares the end of the event with the settings %j', (settings, expected) => {
  expect(findEventNeedingBackup([event], settings, Date.parse('2027-03-10T00:00:00Z'))).toBe(
    expected
  );
});
