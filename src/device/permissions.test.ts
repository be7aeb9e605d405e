import { permissions } from './permissions';

jest.mock('expo-calendar/legacy', () => ({
  getCalendarPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  requestCalendarPermissionsAsync: async () => ({ status: 'granted' }),
}));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ status: 'denied', canAskAgain: false }),
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
}));

it.each([
  ['calendar', 'undetermined'],
  ['camera', 'denied'],
])('reads the %s status from its module without prompting', async (kind, expected) => {
  expect(await permissions.getStatus(kind)).toBe(expected);
});

it('reports an expired one-time grant as undetermined', async () => {
  expect(await permissions.getStatus('location')).toBe('undetermined');
});

it('returns the answer to a prompt', async () => {
  expect(await permissions.requestAccess('calendar')).toBe('granted');
});
