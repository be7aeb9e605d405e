import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { findMapView } from './map-view';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({}));

it('has a map with a Google Maps key', () => {
  Constants.expoConfig.extra = { hasAndroidMapsKey: true };

  expect(findMapView()).toBeDefined();
});

it('has no map on Android without a key', () => {
  Constants.expoConfig.extra = { hasAndroidMapsKey: false };

  expect(findMapView()).toEqual(Platform.select({ ios: expect.any(Function), android: undefined }));
});
