import type { SelectSource } from '@/components/ui';
import { t } from '@/lib/i18n';
import { CURRENCIES } from '@/lib/money/currencies';
import { joinDetails } from '@/lib/text';
import { ADDITIONAL_CITIES } from '@/lib/time/additional-cities';
import { getTimeZoneCity, TIME_ZONES } from '@/lib/time/time-zones';

export const CURRENCY_SOURCE: SelectSource = {
  title: t('fields.currency'),
  searchLabel: t('fields.searchCurrencies'),
  listOptions: () =>
    CURRENCIES.map(({ code, name, countries }) => ({
      value: code,
      label: name,
      description: code,
      keywords: countries.join(' '),
    })),
};

export const TIME_ZONE_SOURCE: SelectSource = {
  title: t('fields.timeZone'),
  searchLabel: t('fields.searchTimeZones'),
  listOptions: () =>
    TIME_ZONES.map(({ name, alternativeName, countryName, mainCities, group }) => ({
      value: name,
      label: getTimeZoneCity(name),
      description: joinDetails([countryName, alternativeName]),
      keywords: [...mainCities, ...group.map(getTimeZoneCity), ADDITIONAL_CITIES[name]].join(' '),
    })),
};
