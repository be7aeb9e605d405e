import SparkMD5 from 'spark-md5';

import { sumBy } from '@/lib/collections';
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY, type FileSystem } from '@/types/services/file-system';

/** A file is a list of chunks, so that appending copies no bytes. */
export type MemoryEntry = 'directory' | readonly Uint8Array[];

type MemoryOptions = {
  /** The disk. Two file systems over one map model a restart. */
  entries?: Map<string, MemoryEntry>;
  /** Runs before each atomic step of an operation. Throwing interrupts the operation there. */
  beforeStep?: (step: 'write' | 'metadata') => void;
  onChange?: (path: string) => void;
};

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumBy(chunks, ({ length }) => length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Reproduces the device's non-atomic writes, moves and deletions. */
export function createMemoryFileSystem({
  entries = new Map(),
  beforeStep,
  onChange,
}: MemoryOptions = {}): FileSystem {
  entries.set(DOCUMENT_DIRECTORY, 'directory').set(CACHE_DIRECTORY, 'directory');

  function setEntry(path: string, entry: MemoryEntry | undefined): void {
    if (entry === undefined) entries.delete(path);
    else if (entries.get(path.slice(0, path.lastIndexOf('/'))) === 'directory')
      entries.set(path, entry);
    else throw new Error(`ENOENT: path "${path}" has no parent directory`);
    onChange?.(path);
  }

  function getChunks(path: string): readonly Uint8Array[] {
    const entry = entries.get(path);
    if (entry === undefined || entry === 'directory')
      throw new Error(`ENOENT: path "${path}" is not a file`);
    return entry;
  }

  function readBytes(path: string): Uint8Array<ArrayBuffer> {
    return concatenateChunks(getChunks(path));
  }

  /** Parents precede their children. */
  function listSubtree(path: string): string[] {
    return [...entries.keys()].filter((key) => key === path || key.startsWith(`${path}/`)).sort();
  }

  function truncateFile(path: string): void {
    beforeStep?.('metadata');
    setEntry(path, []);
  }

  /** Writes in two steps, so that an interruption can tear the write. */
  function appendBytes(path: string, bytes: Uint8Array): void {
    const middleIndex = Math.floor(bytes.length / 2);
    for (const chunk of [bytes.slice(0, middleIndex), bytes.slice(middleIndex)]) {
      beforeStep?.('write');
      setEntry(path, [...(entries.has(path) ? getChunks(path) : []), chunk]);
    }
  }

  function writeBytes(path: string, bytes: Uint8Array): void {
    truncateFile(path);
    appendBytes(path, bytes);
  }

  function deletePath(path: string): void {
    for (const key of listSubtree(path).reverse()) {
      beforeStep?.('metadata');
      setEntry(key, undefined);
    }
  }

  function renamePath(sourcePath: string, targetPath: string): void {
    if (!entries.has(sourcePath)) throw new Error(`ENOENT: sourcePath "${sourcePath}" is missing`);
    if (entries.has(targetPath))
      throw new Error(`EEXIST: targetPath "${targetPath}" already exists`);
    beforeStep?.('metadata');
    for (const key of listSubtree(sourcePath)) {
      setEntry(targetPath + key.slice(sourcePath.length), entries.get(key));
      setEntry(key, undefined);
    }
  }

  function createDirectory(path: string): void {
    if (entries.has(path)) return;
    createDirectory(path.slice(0, path.lastIndexOf('/')));
    beforeStep?.('metadata');
    setEntry(path, 'directory');
  }

  function openReader(path: string): ReturnType<FileSystem['openReader']> {
    let remainingBytes = readBytes(path);
    return {
      readBytes(byteCount) {
        const chunk = remainingBytes.slice(0, byteCount);
        remainingBytes = remainingBytes.subarray(byteCount);
        return chunk;
      },
      close: () => undefined,
    };
  }

  return {
    createDirectory,
    deletePath,
    openReader,
    moveDirectory: renamePath,
    hasPath: (path) => entries.has(path),
    listDirectories: (path) =>
      listSubtree(path)
        .filter((key) => entries.get(key) === 'directory')
        .map((key) => key.slice(path.length + 1))
        .filter((name) => name !== '' && !name.includes('/')),
    readText: (path) => new TextDecoder().decode(readBytes(path)),
    readBase64: (path) =>
      btoa(Array.from(readBytes(path), (byte) => String.fromCharCode(byte)).join('')),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    appendText: (path, text) => appendBytes(path, new TextEncoder().encode(text)),
    openWriter(path) {
      truncateFile(path);
      return { writeBytes: (bytes) => appendBytes(path, bytes), close: () => undefined };
    },
    copyFile: (sourcePath, targetPath) => writeBytes(targetPath, readBytes(sourcePath)),
    moveFile(sourcePath, targetPath) {
      deletePath(targetPath);
      renamePath(sourcePath, targetPath);
    },
    getFileSize: (path) => sumBy(getChunks(path), ({ length }) => length),
    getFileMd5: (path) => SparkMD5.ArrayBuffer.hash(readBytes(path).buffer),
    getAvailableBytes: () => undefined,
    getUri: (path) => `memory://${path}`,
  };
}
