import type { ComponentType } from 'react';

import type { Settings } from '../settings';

export type Clock = {
  getNowMs: () => number;
  /** Returns the device's current IANA zone, which changes as the user travels. */
  getTimeZone: () => string;
};

export type DeviceLocale = {
  /** BCP 47, such as `en-US`. */
  languageTag: string;
  regionCode: string | undefined;
  currencyCode: string | undefined;
  uses24HourClock: boolean;
};

export type AppLifecycle = {
  /** Returns the function that removes the listener. */
  addListener: (listener: (isForeground: boolean) => void) => () => void;
};

export type SettingsStorage = {
  readSettings: () => Promise<string | null>;
  writeSettings: (json: string) => Promise<void>;
};

export type Links = {
  /** The URL scheme of the platform's maps app. */
  mapsScheme: 'maps' | 'geo';
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
};

export type Clipboard = { copyText: (text: string) => Promise<void> };

export type Haptics = { playSelection: () => void; playSuccess: () => void };

export type KeepAwake = {
  /** Keeps the screen on until the returned function is called. */
  acquireLock: () => () => void;
};

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  /** A wall-clock value without a zone: `2027-03-14T10:00`. */
  value: string;
  colorScheme: 'dark' | 'light';
  accentColor: string;
  uses24HourClock: boolean;
  onChange: (value: string) => void;
  onDismiss: () => void;
};

export type DateTimePicker = {
  /** An `inline` picker needs a container and reports every change; a `dialog` reports once. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DateTimePickerProps>;
};

/** Applies the app's appearance to native dialogs and system bars. */
export type SystemAppearance = { applyAppearance: (appearance: Settings['appearance']) => void };
