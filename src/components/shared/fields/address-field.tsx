import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import {
  type ControlledFieldProps,
  Field,
  Input,
  LinkButton,
  NEXT_FIELD_PROPS,
  useDisclosure,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import type { Address } from '@/lib/places/address';
import type { Place } from '@/types/services/places';

import { PlaceSearchSheet } from './place-search-sheet';

type AddressFieldProps<Values extends FieldValues> = ControlledFieldProps<Values, Address> & {
  placeholder?: string;
  onPlaceSelect?: (place: Place) => void;
};

export function AddressField<Values extends FieldValues>({
  control,
  name,
  placeholder,
  onPlaceSelect,
  ...layout
}: AddressFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { address }: Address = field.value;
  const sheet = useDisclosure();

  /** The coordinates belonged to the previous text. */
  function changeText(text: string): void {
    field.onChange({ address: text, lat: undefined, lng: undefined });
  }

  function selectPlace(place: Place): void {
    field.onChange({ address: place.address, lat: place.lat, lng: place.lng });
    onPlaceSelect?.(place);
  }

  return (
    <View className="gap-3">
      <Field {...layout} error={fieldState.error?.message}>
        <Input
          label={layout.label}
          value={address}
          placeholder={placeholder}
          hasError={fieldState.invalid}
          autoCapitalize="words"
          autoCorrect={false}
          onChangeText={changeText}
          {...NEXT_FIELD_PROPS}
        />
      </Field>
      <LinkButton
        icon={SearchIcon}
        label={t('places.title')}
        accessibilityLabel={t('places.searchFor', { label: layout.label })}
        className="self-start"
        onPress={sheet.onOpen}
      />
      <PlaceSearchSheet
        {...sheet}
        initialQuery={address}
        onSelectPlace={selectPlace}
        onUseText={changeText}
      />
    </View>
  );
}
