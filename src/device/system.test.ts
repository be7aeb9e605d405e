import { Linking, Platform } from 'react-native';

import { links, readDeviceLocale, settingsStorage } from './system';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-DE', regionCode: null, currencyCode: 'EUR' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

it("uses the platform's maps scheme", () => {
  expect(links.mapsScheme).toBe(Platform.select({ ios: 'maps', android: 'geo' }));
});

it('opens a URL that canOpenURL would reject', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await links.openUrl('tel:+12065550142');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12065550142');
});

it('reads the settings that it wrote', async () => {
  await settingsStorage.writeSettings('{"appearance":"light"}');

  expect(await settingsStorage.readSettings()).toBe('{"appearance":"light"}');
});

it('reads the locale and the clock preference', () => {
  expect(readDeviceLocale()).toEqual({
    languageTag: 'de-DE',
    currencyCode: 'EUR',
    uses24HourClock: true,
  });
});
