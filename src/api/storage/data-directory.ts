import { type FileSystem, TEMPORARY_DIRECTORY } from '@/types/services/file-system';

import {
  DATA_DIRECTORY,
  getEventDirectory,
  PREVIOUS_DIRECTORY,
  STAGING_DIRECTORY,
  TRASH_DIRECTORY,
} from './paths';

/** Deletes a path that no record references. A failure only wastes space, so it is ignored. */
export function deleteUnusedPath(fileSystem: FileSystem, path: string): void {
  try {
    fileSystem.deletePath(path);
  } catch {
    // The change that made `path` unused is already on disk and must not be reported as failed.
  }
}

/**
 * Rolls back an unfinished restore and removes leftovers. No other function creates
 * DATA_DIRECTORY, so a save cannot mask a restore that stopped between its two moves.
 */
export function recoverDataDirectory(fileSystem: FileSystem): void {
  if (!fileSystem.hasPath(DATA_DIRECTORY) && fileSystem.hasPath(PREVIOUS_DIRECTORY)) {
    fileSystem.moveDirectory(PREVIOUS_DIRECTORY, DATA_DIRECTORY);
  }
  fileSystem.createDirectory(DATA_DIRECTORY);
  for (const path of [PREVIOUS_DIRECTORY, STAGING_DIRECTORY, TRASH_DIRECTORY]) {
    deleteUnusedPath(fileSystem, path);
  }
}

/** Runs at startup only: a share target may read an export long after the share sheet closes. */
export function deleteTemporaryFiles(fileSystem: FileSystem): void {
  deleteUnusedPath(fileSystem, TEMPORARY_DIRECTORY);
}

/** Creates a directory below DATA_DIRECTORY without ever creating DATA_DIRECTORY itself. */
export function createDataSubdirectory(fileSystem: FileSystem, path: string): void {
  if (!fileSystem.hasPath(DATA_DIRECTORY)) {
    throw new Error(`Cannot create "${path}": "${DATA_DIRECTORY}" is missing`);
  }
  fileSystem.createDirectory(path);
}

/** The move is the commit point, so an interrupted deletion leaves no partial event. */
export function deleteEventDirectory(fileSystem: FileSystem, eventId: string): void {
  fileSystem.deletePath(TRASH_DIRECTORY);
  fileSystem.moveDirectory(getEventDirectory(eventId), TRASH_DIRECTORY);
  deleteUnusedPath(fileSystem, TRASH_DIRECTORY);
}

/** Replaces DATA_DIRECTORY. The second move is the commit point; recovery undoes the first. */
export function promoteStagingDirectory(fileSystem: FileSystem): void {
  try {
    fileSystem.moveDirectory(DATA_DIRECTORY, PREVIOUS_DIRECTORY);
    fileSystem.moveDirectory(STAGING_DIRECTORY, DATA_DIRECTORY);
  } catch (error) {
    recoverDataDirectory(fileSystem);
    throw error;
  }
  deleteUnusedPath(fileSystem, PREVIOUS_DIRECTORY);
}
