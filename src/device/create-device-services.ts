import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/types/services';

import { createCalendar } from './calendar';
import { connectivity } from './connectivity';
import { dateTimePicker } from './date-time-picker';
import { documentPicker } from './document-picker';
import { fileSystem } from './file-system';
import { location } from './location';
import { findMapView } from './map-view';
import { directoryExport, printing, sharing } from './output';
import { PdfViewer } from './pdf-viewer';
import { permissions } from './permissions';
import { photos } from './photos';
import { createPlaceSearch } from './place-search';
import {
  appLifecycle,
  clipboard,
  clock,
  haptics,
  keepAwake,
  links,
  readDeviceLocale,
  settingsStorage,
  systemAppearance,
} from './system';

export function createDeviceServices(): Services {
  return {
    appLifecycle,
    appVersion: Constants.expoConfig?.version ?? '',
    calendar: createCalendar(clock),
    clipboard,
    clock,
    connectivity,
    createId: randomUUID,
    dateTimePicker,
    directoryExport,
    documentPicker,
    fileSystem,
    haptics,
    keepAwake,
    links,
    locale: readDeviceLocale(),
    location,
    MapView: findMapView(),
    PdfViewer,
    permissions,
    photos,
    placeSearch: createPlaceSearch(),
    printing,
    settingsStorage,
    sharing,
    systemAppearance,
  };
}
