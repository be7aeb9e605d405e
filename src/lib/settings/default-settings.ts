import { CURRENCIES } from '@/lib/money/currencies';
import type { DeviceLocale } from '@/types/services/system';
import type { Settings } from '@/types/settings';

const FALLBACK_CURRENCY = 'USD';

export function createDefaultSettings(locale: DeviceLocale): Settings {
  const deviceCurrency = CURRENCIES.find(({ code }) => code === locale.currencyCode);
  return { defaultCurrency: deviceCurrency?.code ?? FALLBACK_CURRENCY, appearance: 'dark' };
}
