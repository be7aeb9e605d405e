export const DOCUMENT_DIRECTORY = 'documents';
export const CACHE_DIRECTORY = 'cache';

/** Holds picked files and exports. It is emptied at startup. */
export const TEMPORARY_DIRECTORY = `${CACHE_DIRECTORY}/temporary`;

type FileReader = {
  /** Returns at most `byteCount` bytes, and zero bytes at the end of the file. */
  readBytes: (byteCount: number) => Uint8Array;
  close: () => void;
};

type FileWriter = {
  writeBytes: (bytes: Uint8Array) => void;
  close: () => void;
};

/**
 * Every path starts with DOCUMENT_DIRECTORY or CACHE_DIRECTORY. Calls are synchronous so that
 * saves cannot interleave. No write is atomic, and a file's parent directory must exist.
 */
export type FileSystem = {
  hasPath: (path: string) => boolean;
  /** Returns the names of the directories directly inside `path`. */
  listDirectories: (path: string) => string[];
  /** Creates missing parents. Does nothing when the directory exists. */
  createDirectory: (path: string) => void;
  readText: (path: string) => string;
  readBase64: (path: string) => string;
  writeText: (path: string, text: string) => void;
  appendText: (path: string, text: string) => void;
  openReader: (path: string) => FileReader;
  /** Creates or truncates the file. */
  openWriter: (path: string) => FileWriter;
  copyFile: (sourcePath: string, targetPath: string) => void;
  /** Deletes an existing target, then moves. The process can stop between the two steps. */
  moveFile: (sourcePath: string, targetPath: string) => void;
  /** Atomic. Throws when `targetPath` exists. */
  moveDirectory: (sourcePath: string, targetPath: string) => void;
  /** Recursive and not atomic. Does nothing when `path` is missing. */
  deletePath: (path: string) => void;
  getFileSize: (path: string) => number;
  getFileMd5: (path: string) => string;
  /** Advisory; undefined when the system does not report it. */
  getAvailableBytes: () => number | undefined;
  /** Returns an absolute URI for display. It changes between installs, so never persist it. */
  getUri: (path: string) => string;
};
