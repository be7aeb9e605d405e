import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import PencilIcon from 'lucide-react-native/icons/pencil';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';

import { useServices } from '@/api/app-provider';
import { useIsOnline, usePlaceSearch } from '@/api/places/use-place-search';
import { usePermission } from '@/api/use-permission';
import { PermissionBanner } from '@/components/shared/permission-banner';
import {
  Banner,
  Chevron,
  IconTile,
  LinkButton,
  ListRow,
  LoadingState,
  RowGroup,
  SearchInput,
  Sheet,
  SheetContent,
  type SheetState,
  Text,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import { MIN_QUERY_LENGTH } from '@/lib/places/search-controller';
import type { Place } from '@/types/services/places';

type ResultsProps = { query: string; onSelectPlace: (place: Place) => void };

type PlaceSearchSheetProps = SheetState &
  Pick<ResultsProps, 'onSelectPlace'> & { initialQuery: string; onUseText: (text: string) => void };

function SearchResults({ query, onSelectPlace }: ResultsProps): ReactNode {
  const state = usePlaceSearch(query);
  switch (state.status) {
    case 'hint':
      return <Text variant="caption">{t('places.hint', { count: MIN_QUERY_LENGTH })}</Text>;
    case 'searching':
      return <LoadingState label={t('places.searching')} />;
    case 'unavailable':
      return <Banner icon={CircleAlertIcon} tone="warning" title={t('places.unavailable')} />;
    case 'results':
      if (state.places.length === 0) {
        return (
          <Banner
            icon={SearchXIcon}
            tone="neutral"
            title={t('places.noResults')}
            message={t('places.noResultsHint')}
          />
        );
      }
      return (
        <RowGroup>
          {state.places.map((place, index) => (
            <ListRow
              key={index}
              title={place.label}
              subtitle={place.address}
              leading={<IconTile icon={MapPinIcon} color="category-2" />}
              onPress={() => onSelectPlace(place)}
            />
          ))}
        </RowGroup>
      );
  }
}

/** Mounts `children`, and therefore searches, only when a search can succeed. */
function SearchPrerequisites({ children }: { children: ReactNode }): ReactNode {
  const { placeSearch } = useServices();
  const isOnline = useIsOnline();
  const { status, requestAccess } = usePermission('location');

  if (!isOnline) return <Banner icon={WifiOffIcon} tone="warning" title={t('places.offline')} />;
  if (!placeSearch.requiresLocationPermission || status === 'granted') return children;
  if (status === undefined) return null;
  if (status === 'denied') return <PermissionBanner message={t('places.permissionReason')} />;
  return (
    <Banner
      icon={MapPinIcon}
      tone="primary"
      title={t('places.permissionTitle')}
      message={t('places.permissionReason')}
    >
      <LinkButton label={t('places.allowLocation')} onPress={requestAccess} />
    </Banner>
  );
}

function PlaceSearchContent({
  initialQuery,
  onSelectPlace,
  onUseText,
  onClose,
}: PlaceSearchSheetProps): ReactNode {
  const [query, setQuery] = useState(initialQuery);
  const typedText = query.trim();

  function selectPlace(place: Place): void {
    onClose();
    onSelectPlace(place);
  }

  function keepTypedText(): void {
    onClose();
    if (typedText !== initialQuery) onUseText(typedText);
  }

  return (
    <SheetContent title={t('places.title')}>
      <SearchInput autoFocus label={t('places.queryLabel')} value={query} onChangeText={setQuery} />
      <SearchPrerequisites>
        <SearchResults query={query} onSelectPlace={selectPlace} />
      </SearchPrerequisites>
      {typedText !== '' && (
        <RowGroup>
          <ListRow
            title={t('places.useText', { text: typedText })}
            subtitle={t('places.useTextHint')}
            leading={<IconTile icon={PencilIcon} />}
            trailing={<Chevron />}
            onPress={keepTypedText}
          />
        </RowGroup>
      )}
    </SheetContent>
  );
}

export function PlaceSearchSheet(props: PlaceSearchSheetProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} isTall>
      <PlaceSearchContent {...props} />
    </Sheet>
  );
}
