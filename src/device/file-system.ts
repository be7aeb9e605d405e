import { randomUUID } from 'expo-crypto';
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';

import {
  CACHE_DIRECTORY,
  type FileSystem,
  TEMPORARY_DIRECTORY,
} from '@/types/services/file-system';

function getPathSegments(path: string): [Directory, ...string[]] {
  const [rootName, ...names] = path.split('/');
  return [rootName === CACHE_DIRECTORY ? Paths.cache : Paths.document, ...names];
}

/** Returns a new object for each operation, because a move mutates the object's `uri`. */
export function getFile(path: string): File {
  return new File(...getPathSegments(path));
}

function getDirectory(path: string): Directory {
  return new Directory(...getPathSegments(path));
}

/** On iOS, opening a missing file throws. */
function openForWriting(path: string, mode: FileMode): FileHandle {
  const file = getFile(path);
  if (!file.exists) file.create();
  return file.open(mode);
}

/**
 * Uses a handle instead of `write(text, { append: true })`, whose iOS implementation calls the
 * Foundation method that raises an Objective-C exception when the disk is full.
 */
function appendText(path: string, text: string): void {
  const handle = openForWriting(path, FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

function moveDirectory(sourcePath: string, targetPath: string): void {
  const targetDirectory = getDirectory(targetPath);
  // The native move would nest the source inside an existing target.
  if (targetDirectory.exists) throw new Error(`targetPath "${targetPath}" already exists`);
  getDirectory(sourcePath).moveSync(targetDirectory);
}

function findEntry(path: string): Directory | File | undefined {
  return [getDirectory(path), getFile(path)].find((entry) => entry.exists);
}

export const fileSystem: FileSystem = {
  hasPath: (path) => findEntry(path) !== undefined,
  listDirectories: (path) =>
    getDirectory(path)
      .list()
      .filter((entry) => entry instanceof Directory)
      .map((directory) => directory.name),
  createDirectory: (path) => getDirectory(path).create({ intermediates: true, idempotent: true }),
  readText: (path) => getFile(path).textSync(),
  readBase64: (path) => getFile(path).base64Sync(),
  writeText: (path, text) => getFile(path).write(text),
  appendText,
  openReader: (path) => getFile(path).open(FileMode.ReadOnly),
  openWriter: (path) => openForWriting(path, FileMode.Truncate),
  copyFile: (sourcePath, targetPath) => getFile(sourcePath).copySync(getFile(targetPath)),
  moveFile: (sourcePath, targetPath) =>
    getFile(sourcePath).moveSync(getFile(targetPath), { overwrite: true }),
  moveDirectory,
  deletePath: (path) => findEntry(path)?.delete(),
  getFileSize: (path) => getFile(path).size,
  getFileMd5: (path) => {
    const { md5 } = getFile(path);
    if (md5 === null) throw new Error(`Cannot compute the MD5 of path "${path}"`);
    return md5;
  },
  getAvailableBytes: () => Paths.availableDiskSpace ?? undefined,
  getUri: (path) => getFile(path).uri,
};

/** Moves a native module's cache file into TEMPORARY_DIRECTORY and returns its new path. */
export function moveToTemporaryDirectory(uri: string, extension: string): string {
  const path = `${TEMPORARY_DIRECTORY}/${randomUUID()}.${extension}`;
  fileSystem.createDirectory(TEMPORARY_DIRECTORY);
  new File(uri).moveSync(getFile(path));
  return path;
}
