import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.showbound.mobile';
const BACKGROUND_COLOR = '#161718';
const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Showbound',
  slug: 'showbound',
  scheme: 'showbound',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WAKE_LOCK',
    ],
  },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    'expo-router',
    'expo-localization',
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    ['react-native-maps', { androidGoogleMapsApiKey }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Showbound uses the camera to photograph products, receipts, documents and people you meet.',
        photosPermission: 'Showbound attaches the photos you pick to your records.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Showbound uses your location to tag where you met someone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The App Store requires this string because expo-location links the motion framework.
        motionUsagePermission: 'Showbound does not read motion data and never asks for it.',
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Showbound adds the events and schedule items you choose to your calendar and keeps them up to date.',
        remindersPermission: 'Showbound does not read reminders and never asks for them.',
      },
    ],
  ],
};

export default config;
