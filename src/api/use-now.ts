import { useEffect, useState } from 'react';

import { MS_PER_MINUTE } from '@/lib/time/local-time';
import { toLocalDate } from '@/lib/time/zoned-time';

import { useServices } from './app-provider';

/** Returns the time in milliseconds, updated on each full minute and on return to the foreground. */
export function useNowMs(): number {
  const { clock, appLifecycle } = useServices();
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleUpdate(): void {
      timer = setTimeout(updateNow, MS_PER_MINUTE - (clock.getNowMs() % MS_PER_MINUTE));
    }

    function updateNow(): void {
      clearTimeout(timer);
      setNowMs(clock.getNowMs());
      scheduleUpdate();
    }

    scheduleUpdate();
    const removeListener = appLifecycle.addListener(updateNow);
    return () => {
      clearTimeout(timer);
      removeListener();
    };
  }, [clock, appLifecycle]);

  return nowMs;
}

export function useToday(timeZone: string): string {
  return toLocalDate(useNowMs(), timeZone);
}
