import * as Calendar from 'expo-calendar/legacy';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { Permissions } from '@/types/services/permissions';

const PERMISSION_CALLS = {
  camera: {
    get: ImagePicker.getCameraPermissionsAsync,
    request: ImagePicker.requestCameraPermissionsAsync,
  },
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  calendar: {
    get: Calendar.getCalendarPermissionsAsync,
    request: Calendar.requestCalendarPermissionsAsync,
  },
};

export const permissions: Permissions = {
  getStatus: async (kind) => (await PERMISSION_CALLS[kind].get()).status,
  requestAccess: async (kind) => (await PERMISSION_CALLS[kind].request()).status,
  openSettings: () => Linking.openSettings(),
};
