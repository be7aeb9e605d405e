import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { fromUtcFieldDate, toUtcFieldDate } from '@/lib/time/local-time';
import type { DateTimePicker, DateTimePickerProps } from '@/types/services/system';

/** Wall-clock fields are picked in UTC, because Android replaces an unknown zone with its own. */
const PICKER_TIME_ZONE = 'UTC';

function InlinePicker({
  mode,
  value,
  colorScheme,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <NativePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={toUtcFieldDate(value)}
      timeZoneName={PICKER_TIME_ZONE}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(fromUtcFieldDate(date))}
    />
  );
}

/** Opens once on mount. The library's component reopens whenever a callback's identity changes. */
function DialogPicker({
  mode,
  value,
  uses24HourClock,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: toUtcFieldDate(value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onChange(fromUtcFieldDate(date)),
      onDismiss,
      onError: onDismiss,
    })
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };
