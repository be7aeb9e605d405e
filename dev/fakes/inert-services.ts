import type { Services } from '@/types/services';

import { createMemoryCalendar } from './memory-calendar';
import { createFixedLocation, findPlaces } from './places';

const ignoreCall = (): undefined => undefined;
const resolveEmpty = async (): Promise<undefined> => undefined;

/** Services without any effect, with a clock fixed at `nowMs`. A caller replaces those it needs. */
export function createInertServices(nowMs: number): Omit<Services, 'fileSystem' | 'createId'> {
  return {
    appLifecycle: { addListener: () => ignoreCall },
    appVersion: '0.0.0',
    calendar: createMemoryCalendar(),
    clipboard: { copyText: resolveEmpty },
    clock: { getNowMs: () => nowMs, getTimeZone: () => 'America/Los_Angeles' },
    connectivity: { isOnline: async () => true, addListener: () => ignoreCall },
    dateTimePicker: { presentation: 'dialog', Picker: ignoreCall },
    directoryExport: { saveFile: async () => 'cancelled' },
    documentPicker: { pickFile: resolveEmpty },
    haptics: { playSelection: ignoreCall, playSuccess: ignoreCall },
    keepAwake: { acquireLock: () => ignoreCall },
    links: { mapsScheme: 'maps', openUrl: resolveEmpty },
    locale: { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD', uses24HourClock: false },
    location: createFixedLocation(),
    MapView: undefined,
    PdfViewer: ignoreCall,
    permissions: {
      getStatus: async () => 'denied',
      requestAccess: async () => 'denied',
      openSettings: resolveEmpty,
    },
    photos: { pickPhotos: async () => ({ status: 'denied' }), takePendingPhotos: async () => [] },
    placeSearch: { requiresLocationPermission: false, search: async (query) => findPlaces(query) },
    printing: { printHtml: resolveEmpty, writePdf: resolveEmpty },
    settingsStorage: { readSettings: async () => null, writeSettings: resolveEmpty },
    sharing: { shareFile: resolveEmpty, shareText: resolveEmpty },
    systemAppearance: { applyAppearance: ignoreCall },
  };
}
