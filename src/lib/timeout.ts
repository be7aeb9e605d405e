/** Rejects when `promise` has not settled after `timeoutMs`. The underlying work is not cancelled. */
export function applyTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Operation exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Uses a timer, because a microtask would not let input or rendering run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}
