import { getMoneyFormat, type MoneyFormat } from '@/lib/money/format';
import { getTimeFormat, type TimeFormat } from '@/lib/time/format';

import { useServices } from './app-provider';
import { useEventData } from './events/current-event';

export function useTimeFormat(): TimeFormat {
  return getTimeFormat(useServices().locale);
}

export function useMoneyFormat(currency: string): MoneyFormat {
  return getMoneyFormat(currency, useServices().locale.languageTag);
}

/** Returns the format of the current event's currency. */
export function useEventMoneyFormat(): MoneyFormat {
  return useMoneyFormat(useEventData().event.currency);
}
