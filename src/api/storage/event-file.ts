import { z } from 'zod';

import { hasSupportedTimeZones } from '@/lib/events/event-data';
import { parseJson } from '@/lib/json';
import {
  type EventData,
  eventDataSchema,
  SCHEMA_VERSION,
  type UnreadableEvent,
} from '@/types/event-data';
import type { FileSystem } from '@/types/services/file-system';

import { DATA_DIRECTORY, getEventDirectory } from './paths';
import { hasSalesFile } from './sales-file';

type StoredEvents = { events: EventData[]; unreadableEvents: UnreadableEvent[] };

const versionSchema = z.object({ schemaVersion: z.int() });
const eventNameSchema = z.object({ event: z.object({ name: z.string() }) });

function getEventFilePath(eventDirectory: string): string {
  return `${eventDirectory}/event.json`;
}

/** Completes a save that stopped after the move deleted `filePath`. A torn file is not promoted. */
function promoteTemporaryFile(fileSystem: FileSystem, filePath: string): void {
  const temporaryPath = `${filePath}.tmp`;
  if (fileSystem.hasPath(filePath) || !fileSystem.hasPath(temporaryPath)) return;
  if (parseJson(fileSystem.readText(temporaryPath)) === undefined) return;
  fileSystem.moveFile(temporaryPath, filePath);
}

/** Validates before writing, so that a defect elsewhere cannot produce an unreadable file. */
export function writeEventFile(
  fileSystem: FileSystem,
  eventDirectory: string,
  data: EventData
): void {
  const json = JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...eventDataSchema.parse(data) });
  const filePath = getEventFilePath(eventDirectory);
  promoteTemporaryFile(fileSystem, filePath);
  fileSystem.writeText(`${filePath}.tmp`, json);
  try {
    fileSystem.moveFile(`${filePath}.tmp`, filePath);
  } catch (error) {
    // Once the old file is deleted, the save has taken effect: the next load promotes the new one.
    if (fileSystem.hasPath(filePath)) throw error;
  }
}

function parseEventFile(text: string, eventId: string): EventData | UnreadableEvent {
  const json = parseJson(text);
  const schemaVersion = versionSchema.safeParse(json).data?.schemaVersion ?? 0;
  const data = schemaVersion === SCHEMA_VERSION ? eventDataSchema.safeParse(json).data : undefined;
  if (data?.event.id === eventId && hasSupportedTimeZones(data)) return data;

  const name = eventNameSchema.safeParse(json).data?.event.name;
  return { eventId, name, reason: schemaVersion > SCHEMA_VERSION ? 'newer_version' : 'damaged' };
}

/** Returns undefined for the empty directory that an interrupted first save leaves. */
function readEventFile(
  fileSystem: FileSystem,
  eventId: string
): EventData | UnreadableEvent | undefined {
  const eventDirectory = getEventDirectory(eventId);
  const filePath = getEventFilePath(eventDirectory);
  try {
    promoteTemporaryFile(fileSystem, filePath);
    if (fileSystem.hasPath(filePath)) return parseEventFile(fileSystem.readText(filePath), eventId);

    const hasOtherData =
      hasSalesFile(fileSystem, eventDirectory) ||
      fileSystem.listDirectories(eventDirectory).length > 0;
    return hasOtherData ? { eventId, reason: 'damaged' } : undefined;
  } catch {
    return { eventId, reason: 'damaged' };
  }
}

export function readEventFiles(fileSystem: FileSystem): StoredEvents {
  const storedEvents: StoredEvents = { events: [], unreadableEvents: [] };
  for (const eventId of fileSystem.listDirectories(DATA_DIRECTORY)) {
    const result = readEventFile(fileSystem, eventId);
    if (result === undefined) continue;
    if ('reason' in result) storedEvents.unreadableEvents.push(result);
    else storedEvents.events.push(result);
  }
  return storedEvents;
}
