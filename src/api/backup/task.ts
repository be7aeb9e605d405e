import { yieldToEventLoop } from '@/lib/timeout';

export type BackupProgress = { doneCount: number; totalCount: number };

export type BackupTask = { onProgress: (progress: BackupProgress) => void; signal: AbortSignal };

/** Lets input and rendering run between two steps, and throws when `signal` was aborted meanwhile. */
export async function yieldUnlessAborted(signal: AbortSignal): Promise<void> {
  await yieldToEventLoop();
  if (signal.aborted) throw new Error('The task was aborted by signal');
}
