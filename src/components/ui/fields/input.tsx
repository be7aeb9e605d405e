import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import { cssInterop } from 'nativewind';
import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { cn } from 'tailwind-variants';

import { t } from '@/lib/i18n';

import { Icon } from '../icon';
import { useIsInsideSheet } from '../overlays/sheet';
import { usePalette, useThemeScheme } from '../theme/theme';
import { Touchable } from '../touchable';
import { getFieldBoxClasses } from './field';

const SheetTextInput = cssInterop(BottomSheetTextInput, { className: 'style' });

type BareInputProps = TextInputProps & {
  label: string;
  ref?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
};

export type InputProps = BareInputProps & {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** A themed text input without a box. Inside a sheet, it moves the sheet above the keyboard. */
export function BareInput({ label, className, ...props }: BareInputProps): ReactNode {
  const palette = usePalette();
  const colorScheme = useThemeScheme();
  const InputComponent = useIsInsideSheet() ? SheetTextInput : TextInput;
  return (
    <InputComponent
      aria-label={label}
      keyboardAppearance={colorScheme}
      placeholderTextColor={palette['muted-foreground']}
      cursorColor={palette.primary}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      maxFontSizeMultiplier={2}
      className={cn('font-body text-md text-foreground', className)}
      {...props}
    />
  );
}

export function Input({
  hasError,
  leading,
  trailing,
  className,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={getFieldBoxClasses({ isFocused, hasError, className })}>
      {leading}
      <BareInput
        className={cn('min-w-0 flex-1 self-stretch p-0', props.multiline && 'py-3.5')}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

type SearchInputProps = Pick<InputProps, 'label' | 'autoFocus' | 'className'> & {
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchInput({ className, ...props }: SearchInputProps): ReactNode {
  return (
    <Input
      role="searchbox"
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      className={cn('min-h-[46px] pr-0', className)}
      leading={<Icon icon={SearchIcon} color="muted-foreground" size={18} />}
      trailing={
        props.value !== '' && (
          <Touchable
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
            className="size-11 items-center justify-center"
          >
            <Icon icon={XIcon} color="muted-foreground" size={18} />
          </Touchable>
        )
      }
      {...props}
    />
  );
}
