import { createMemoryFileSystem } from '@dev/fakes/memory-file-system';

import { startTestApp } from './app';

/**
 * Runs `runOperation` once per file system step that it performs, failing at that step, and once
 * more without a failure. Returns the restarted app of each run.
 *
 * With `isFatal`, every later step fails too, as when the process is killed. Otherwise only that
 * step throws, and `continueUse` runs before the restart.
 */
export async function interruptAtEveryStep({ createServices, runOperation, isFatal, continueUse }) {
  const restartedApps = [];
  for (let failingIndex = 0; ; failingIndex += 1) {
    const services = await createServices();
    let stepIndex = -Infinity;
    const fileSystem = createMemoryFileSystem({
      entries: services.disk.entries,
      beforeStep() {
        stepIndex += 1;
        const shouldFail = isFatal ? stepIndex >= failingIndex : stepIndex === failingIndex;
        if (shouldFail) throw new Error(`Injected failure at stepIndex ${stepIndex}`);
      },
    });
    const app = await startTestApp({ ...services, fileSystem });

    stepIndex = -1;
    try {
      await runOperation(app);
    } catch (error) {
      if (!error.message.startsWith('Injected failure')) throw error;
    }
    const wasInterrupted = stepIndex >= failingIndex;
    stepIndex = -Infinity;

    await continueUse?.(app);
    restartedApps.push(await startTestApp(services));
    if (!wasInterrupted) return restartedApps;
  }
}

/** Returns the distinct values in order of first appearance. */
export function listDistinct(values) {
  return [...new Set(values.map((value) => JSON.stringify(value)))].map((json) => JSON.parse(json));
}
