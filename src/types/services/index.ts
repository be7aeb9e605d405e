import type { ComponentType } from 'react';

import type { Calendar } from './calendar';
import type { FileSystem } from './file-system';
import type { DocumentPicker, PdfViewerProps, Photos } from './media';
import type { DirectoryExport, Printing, Sharing } from './output';
import type { Permissions } from './permissions';
import type { Connectivity, Location, MapViewProps, PlaceSearch } from './places';
import type {
  AppLifecycle,
  Clipboard,
  Clock,
  DateTimePicker,
  DeviceLocale,
  Haptics,
  KeepAwake,
  Links,
  SettingsStorage,
  SystemAppearance,
} from './system';

/** Every native capability. `src/device` implements these; `dev` and `test` supply fakes. */
export type Services = {
  appLifecycle: AppLifecycle;
  appVersion: string;
  calendar: Calendar;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  createId: () => string;
  dateTimePicker: DateTimePicker;
  directoryExport: DirectoryExport;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  keepAwake: KeepAwake;
  links: Links;
  locale: DeviceLocale;
  location: Location;
  /** Undefined where no map can mount: on Android without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | undefined;
  PdfViewer: ComponentType<PdfViewerProps>;
  permissions: Permissions;
  photos: Photos;
  placeSearch: PlaceSearch;
  printing: Printing;
  settingsStorage: SettingsStorage;
  sharing: Sharing;
  systemAppearance: SystemAppearance;
};
