import type { Services } from '@/types/services';
import type { PermissionKind, Permissions, PermissionStatus } from '@/types/services/permissions';
import type { Place } from '@/types/services/places';
import type { AppLifecycle, DeviceLocale } from '@/types/services/system';

import { version } from '../../package.json';
import { conditionsStore, isSimulated } from '../conditions';
import { createInertServices } from '../fakes/inert-services';
import { createMemoryCalendar } from '../fakes/memory-calendar';
import { findPlaces } from '../fakes/places';
import { createBrowserFileSystem } from './file-system';
import { createOutput } from './output';
import { createPickers } from './pickers';
import { DateTimeInput, PdfFrame, SchematicMap } from './views';

const SLOW_SEARCH_DELAY_MS = 10_000;
const SETTINGS_KEY = 'settings';

async function searchPlaces(query: string): Promise<Place[]> {
  if (isSimulated('failing-search')) throw new Error(`Simulated failure for query "${query}"`);
  if (isSimulated('slow-search'))
    await new Promise((resolve) => setTimeout(resolve, SLOW_SEARCH_DELAY_MS));
  return findPlaces(query);
}

function createPermissions(): Permissions {
  const requestedKinds = new Set<PermissionKind>();

  async function getStatus(kind: PermissionKind): Promise<PermissionStatus> {
    if (isSimulated('denied')) return 'denied';
    return requestedKinds.has(kind) ? 'granted' : 'undetermined';
  }

  return {
    getStatus,
    requestAccess(kind) {
      requestedKinds.add(kind);
      return getStatus(kind);
    },
    openSettings: async () => alert('A phone would open its Settings app.'),
  };
}

/** Changing a simulated condition counts as a return from the phone's settings. */
const appLifecycle: AppLifecycle = {
  addListener(listener) {
    const notifyListener = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', notifyListener);
    const unsubscribe = conditionsStore.subscribe(notifyListener);
    return () => {
      document.removeEventListener('visibilitychange', notifyListener);
      unsubscribe();
    };
  },
};

function readBrowserLocale(): DeviceLocale {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    languageTag: locale,
    regionCode: new Intl.Locale(locale).maximize().region,
    currencyCode: undefined,
    uses24HourClock: !hour12,
  };
}

export async function createBrowserServices(): Promise<Services> {
  const fileSystem = await createBrowserFileSystem();
  const calendar = createMemoryCalendar(() => isSimulated('denied'));
  return {
    ...createInertServices(Date.now()),
    ...createOutput(fileSystem),
    ...createPickers(fileSystem),
    appLifecycle,
    appVersion: version,
    calendar: {
      ...calendar,
      listWritableCalendars: async () =>
        isSimulated('no-calendar') ? [] : calendar.listWritableCalendars(),
    },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    clock: {
      getNowMs: () => Date.now() + conditionsStore.getState().clockOffsetMs,
      getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    connectivity: {
      isOnline: async () => !isSimulated('offline'),
      addListener: (listener) => conditionsStore.subscribe(() => listener(!isSimulated('offline'))),
    },
    createId: () => crypto.getRandomValues(new Uint32Array(3)).join('-'),
    dateTimePicker: { presentation: 'inline', Picker: DateTimeInput },
    fileSystem,
    links: { mapsScheme: 'maps', openUrl: async (url) => alert(`A phone would open ${url}`) },
    locale: readBrowserLocale(),
    MapView: SchematicMap,
    PdfViewer: PdfFrame,
    permissions: createPermissions(),
    placeSearch: { requiresLocationPermission: false, search: searchPlaces },
    settingsStorage: {
      readSettings: async () => localStorage.getItem(SETTINGS_KEY),
      writeSettings: async (json) => localStorage.setItem(SETTINGS_KEY, json),
    },
  };
}
