import * as Calendar from 'expo-calendar/legacy';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { PermissionKind, Permissions } from '@/types/services/permissions';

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

/** The permissions that the user refused since launch. */
const refusedKinds = new Set<PermissionKind>();

export const permissions: Permissions = {
  async getStatus(kind) {
    const { status, canAskAgain } = await PERMISSION_CALLS[kind].get();
    // Android reports an expired "Only this time" grant as denied, although it would prompt again.
    return status === 'denied' && canAskAgain && !refusedKinds.has(kind) ? 'undetermined' : status;
  },
  async requestAccess(kind) {
    const { status } = await PERMISSION_CALLS[kind].request();
    if (status === 'denied') refusedKinds.add(kind);
    return status;
  },
  openSettings: () => Linking.openSettings(),
};
