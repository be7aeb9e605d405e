import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import * as ExpoHaptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, AppState, Linking, Platform } from 'react-native';

import type {
  AppLifecycle,
  Clipboard,
  Clock,
  DeviceLocale,
  Haptics,
  KeepAwake,
  Links,
  SettingsStorage,
  SystemAppearance,
} from '@/types/services/system';

const SETTINGS_KEY = 'settings';
const KEEP_AWAKE_TAG = 'showbound';

/** For effects that a device may lack, and whose failure changes no data. */
function ignoreFailure(promise: Promise<void>): void {
  promise.catch(() => undefined);
}

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  return {
    languageTag,
    regionCode: regionCode ?? undefined,
    currencyCode: currencyCode ?? undefined,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
  };
}

export const clock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export const appLifecycle: AppLifecycle = {
  addListener(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active')
    );
    return () => subscription.remove();
  },
};

export const settingsStorage: SettingsStorage = {
  readSettings: () => AsyncStorage.getItem(SETTINGS_KEY),
  writeSettings: (json) => AsyncStorage.setItem(SETTINGS_KEY, json),
};

export const links: Links = {
  mapsScheme: Platform.OS === 'ios' ? 'maps' : 'geo',
  // canOpenURL is not consulted: it reports false for schemes that the app has not declared.
  openUrl: (url) => Linking.openURL(url),
};

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};

export const haptics: Haptics = {
  playSelection: () => ignoreFailure(ExpoHaptics.selectionAsync()),
  playSuccess: () =>
    ignoreFailure(ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success)),
};

export const keepAwake: KeepAwake = {
  acquireLock() {
    ignoreFailure(activateKeepAwakeAsync(KEEP_AWAKE_TAG));
    return () => ignoreFailure(deactivateKeepAwake(KEEP_AWAKE_TAG));
  },
};

export const systemAppearance: SystemAppearance = {
  applyAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
