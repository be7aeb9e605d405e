/** expo-file-system over a real temporary directory, with the native behavior that the adapters rely on. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { Platform } from 'react-native';

export const FileMode = { ReadOnly: 'r', Append: 'a', Truncate: 'w' };
export const Paths = { availableDiskSpace: null };

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map((part) => part.uri ?? part));
  }

  get name() {
    return path.basename(this.uri);
  }

  /** Throws when the path is missing. */
  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  get exists() {
    return fs.existsSync(this.uri) && fs.statSync(this.uri).isDirectory();
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('Destination already exists');
    fs.mkdirSync(this.uri, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.uri, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }

  /** An existing target receives the source as a child. */
  moveSync(target) {
    fs.renameSync(this.uri, target.exists ? path.join(target.uri, this.name) : target.uri);
  }
}

export class File extends Entry {
  get exists() {
    return fs.existsSync(this.uri) && fs.statSync(this.uri).isFile();
  }

  get size() {
    return fs.statSync(this.uri).size;
  }

  get md5() {
    return this.exists ? createHash('md5').update(fs.readFileSync(this.uri)).digest('hex') : null;
  }

  create() {
    fs.writeFileSync(this.uri, '', { flag: 'wx' });
  }

  textSync() {
    return fs.readFileSync(this.uri, 'utf8');
  }

  write(text) {
    fs.writeFileSync(this.uri, text);
  }

  open(mode) {
    if (Platform.OS === 'ios' && !this.exists) throw new Error('The file does not exist');
    const descriptor = fs.openSync(this.uri, mode);
    return {
      readBytes(byteCount) {
        const bytes = new Uint8Array(byteCount);
        return bytes.subarray(0, fs.readSync(descriptor, bytes));
      },
      writeBytes: (bytes) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }

  async copy(directory) {
    fs.copyFileSync(this.uri, path.join(directory.uri, this.name), fs.constants.COPYFILE_EXCL);
  }

  /** Mutates `uri`. */
  moveSync(target, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.uri, target.uri);
    this.uri = target.uri;
  }
}

export function createCacheFile(name, text = name) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

let containerPath;

beforeEach(() => {
  containerPath = fs.mkdtempSync(path.join(os.tmpdir(), 'showbound-'));
  Paths.document = new Directory(containerPath, 'Documents');
  Paths.cache = new Directory(containerPath, 'Caches');
  Paths.document.create();
  Paths.cache.create();
});

afterEach(() => fs.rmSync(containerPath, { recursive: true }));
