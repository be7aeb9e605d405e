import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import CheckIcon from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sortBy } from '@/lib/collections';
import { t } from '@/lib/i18n';
import { filterByQuery } from '@/lib/text';

import { RowGroupItem } from '../card';
import { NoResultsState } from '../empty-state';
import { SearchInput } from '../fields/input';
import { Icon } from '../icon';
import { ListRow } from '../list-row';
import { Sheet, SheetHeader, type SheetState } from './sheet';

export type SelectOption = {
  value: string;
  label: string;
  description?: string;
  keywords?: string;
};

export type SelectSource = {
  title: string;
  searchLabel: string;
  listOptions: () => SelectOption[];
};

type SelectSheetProps = SheetState & {
  source: SelectSource;
  value: string;
  onChange: (value: string) => void;
};

function getSearchText({ label, description, keywords }: SelectOption): string {
  return [label, description, keywords].join(' ');
}

function SelectList({ source, value, onChange, onClose }: SelectSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const [options] = useState(() =>
    sortBy(source.listOptions(), (option) => (option.value === value ? '' : option.label))
  );
  const matches = filterByQuery(options, query, getSearchText);

  function renderOption({ item, index }: { item: SelectOption; index: number }): ReactElement {
    const isSelected = item.value === value;
    return (
      <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
        <ListRow
          title={item.label}
          subtitle={item.description}
          trailing={isSelected && <Icon icon={CheckIcon} color="primary" />}
          trailingLabel={isSelected ? t('common.selected') : undefined}
          onPress={() => {
            onClose();
            onChange(item.value);
          }}
        />
      </RowGroupItem>
    );
  }

  return (
    <>
      <View className="gap-3 px-4 pb-3">
        <SheetHeader title={source.title} />
        <SearchInput label={source.searchLabel} value={query} onChangeText={setQuery} />
      </View>
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option: SelectOption) => option.value}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
        ListEmptyComponent={<NoResultsState query={query} />}
      />
    </>
  );
}

/** A searchable alphabetical list with the current value first. */
export function SelectSheet(props: SelectSheetProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} isTall>
      <SelectList {...props} />
    </Sheet>
  );
}
