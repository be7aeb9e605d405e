import { randomUUID } from 'node:crypto';

import { createInertServices } from '@dev/fakes/inert-services';
import { createMemoryCalendar } from '@dev/fakes/memory-calendar';
import { createMemoryFileSystem } from '@dev/fakes/memory-file-system';
import { findPlaces } from '@dev/fakes/places';

/** 1:15 PM in Seattle on the second day of the default event. */
const NOW_MS = Date.parse('2027-03-06T21:15:00Z');

function createComponentMock() {
  return jest.fn(() => null);
}

export function getLastProps(componentMock) {
  return componentMock.mock.lastCall[0];
}

function createEmitter() {
  const listeners = new Set();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitValue: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}

/** A request changes `statuses[kind]` to `answers[kind]`. */
function createPermissions() {
  const statuses = { camera: 'undetermined', location: 'undetermined', calendar: 'undetermined' };
  const answers = { camera: 'granted', location: 'granted', calendar: 'granted' };
  return {
    statuses,
    answers,
    getStatus: async (kind) => statuses[kind],
    requestAccess: jest.fn(async (kind) => {
      if (statuses[kind] === 'undetermined') statuses[kind] = answers[kind];
      return statuses[kind];
    }),
    openSettings: jest.fn(),
  };
}

function createSettingsStorage() {
  let storedJson = null;
  return {
    readSettings: async () => storedJson,
    async writeSettings(json) {
      storedJson = json;
    },
  };
}

function createAsyncMock(result?) {
  return jest.fn().mockResolvedValue(result);
}

/** Returns fakes of every service, plus `disk`, which exposes and controls the file system. */
export function createTestServices() {
  const permissions = createPermissions();
  const disk = { entries: new Map(), isFull: false };
  const fileSystem = createMemoryFileSystem({
    entries: disk.entries,
    beforeStep(step) {
      if (disk.isFull && step === 'write') throw new Error('ENOSPC: no space left on device');
    },
  });
  return {
    ...createInertServices(NOW_MS),
    disk,
    fileSystem,
    appLifecycle: createEmitter(),
    calendar: createMemoryCalendar(() => permissions.statuses.calendar === 'denied'),
    clipboard: { copyText: createAsyncMock() },
    clock: { getNowMs: jest.fn(() => NOW_MS), getTimeZone: jest.fn(() => 'America/Los_Angeles') },
    connectivity: { isOnline: createAsyncMock(true), ...createEmitter() },
    createId: () => randomUUID(),
    directoryExport: { saveFile: createAsyncMock('saved') },
    documentPicker: { pickFile: createAsyncMock() },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    keepAwake: { acquireLock: jest.fn(() => jest.fn()) },
    links: { mapsScheme: 'maps', openUrl: createAsyncMock() },
    MapView: createComponentMock(),
    PdfViewer: createComponentMock(),
    permissions,
    photos: {
      pickPhotos: createAsyncMock({ status: 'picked', paths: [] }),
      takePendingPhotos: createAsyncMock([]),
    },
    placeSearch: {
      requiresLocationPermission: false,
      search: jest.fn(async (query) => findPlaces(query)),
    },
    printing: {
      printHtml: createAsyncMock(),
      writePdf: async ({ html }, path) => fileSystem.writeText(path, html),
    },
    settingsStorage: createSettingsStorage(),
    sharing: { shareFile: createAsyncMock(), shareText: createAsyncMock() },
  };
}
