import JSZip from 'jszip';

export type ZipEntry = { name: string; readBytes: () => Uint8Array };

type ZipOutput = {
  writeChunk: (chunk: Uint8Array) => void;
  onProgress: (writtenCount: number) => void;
  signal: AbortSignal;
};

/**
 * Streams a zip of `entries` to `writeChunk`, holding at most two entries in memory.
 *
 * JSZip needs every entry up front, so each is added as a pending promise and read only when the
 * previous entry is being written. JSZip advances through `setImmediate`, which React Native runs
 * as a microtask, so each read waits for a timer: that is when input and rendering get their turn.
 * Entries are stored uncompressed, because photos and PDFs are compressed already.
 */
export function writeZip(
  entries: readonly ZipEntry[],
  { writeChunk, onProgress, signal }: ZipOutput
): Promise<void> {
  const zip = new JSZip();
  const pendingReads: (() => void)[] = [];
  for (const { name, readBytes } of entries) {
    const content = new Promise<Uint8Array>((resolve) =>
      pendingReads.push(() => resolve(readBytes()))
    );
    zip.file(name, content, { binary: true, createFolders: false });
  }
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  // The stream has its own references. Removal lets each written entry be garbage-collected.
  for (const { name } of entries) zip.remove(name);

  return new Promise((resolve, reject) => {
    let currentEntryName: string | null = null;

    /** An exception thrown inside a JSZip callback or a timer would be uncaught. */
    function runStep(step: () => void): void {
      try {
        if (signal.aborted) throw new Error('writeZip was aborted by signal');
        step();
      } catch (error) {
        stream.pause();
        pendingReads.length = 0;
        reject(error);
      }
    }

    function scheduleNextRead(): void {
      onProgress(entries.length - pendingReads.length);
      setTimeout(() => runStep(() => pendingReads.shift()?.()));
    }

    stream.on('data', (chunk, { currentFile }) =>
      runStep(() => {
        writeChunk(chunk);
        if (currentFile === null || currentFile === currentEntryName) return;
        currentEntryName = currentFile;
        scheduleNextRead();
      })
    );
    stream.on('error', reject).on('end', resolve).resume();
    scheduleNextRead();
  });
}
