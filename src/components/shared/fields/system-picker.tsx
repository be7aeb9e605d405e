import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '@/api/app-provider';
import {
  Button,
  Sheet,
  SheetContent,
  type SheetState,
  usePalette,
  useThemeScheme,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import type { DateTimePickerProps } from '@/types/services/system';

type SystemPickerProps = SheetState &
  Pick<DateTimePickerProps, 'mode' | 'value'> & {
    title: string;
    onConfirm: (value: string) => void;
  };

function ThemedPicker(
  props: Pick<DateTimePickerProps, 'mode' | 'value' | 'onChange' | 'onDismiss'>
): ReactNode {
  const { dateTimePicker, locale } = useServices();
  const colorScheme = useThemeScheme();
  const palette = usePalette();
  return (
    <dateTimePicker.Picker
      colorScheme={colorScheme}
      accentColor={palette.primary}
      uses24HourClock={locale.uses24HourClock}
      {...props}
    />
  );
}

function InlinePickerContent({
  title,
  mode,
  value,
  onConfirm,
  onClose,
}: SystemPickerProps): ReactNode {
  const [draftValue, setDraftValue] = useState(value);
  return (
    <SheetContent title={title}>
      <View className="items-center">
        <ThemedPicker mode={mode} value={draftValue} onChange={setDraftValue} onDismiss={onClose} />
      </View>
      <Button label={t('common.done')} onPress={() => onConfirm(draftValue)} />
    </SheetContent>
  );
}

/** Shows the platform's date or time picker. `value` is a local date-time in both modes. */
export function SystemPicker(props: SystemPickerProps): ReactNode {
  const { isOpen, onClose, mode, value } = props;
  const { presentation } = useServices().dateTimePicker;

  function confirmValue(pickedValue: string): void {
    onClose();
    props.onConfirm(pickedValue);
  }

  if (presentation === 'dialog') {
    return (
      isOpen && (
        <ThemedPicker mode={mode} value={value} onChange={confirmValue} onDismiss={onClose} />
      )
    );
  }
  return (
    <Sheet isOpen={isOpen} onClose={onClose} isContentDraggable={false}>
      <InlinePickerContent {...props} onConfirm={confirmValue} />
    </Sheet>
  );
}
