import CoinsIcon from 'lucide-react-native/icons/coins';
import MoonIcon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { useApp, useAppState } from '@/api/app-provider';
import { updateSettings } from '@/api/settings/actions';
import { CURRENCY_SOURCE } from '@/components/shared/fields/select-sources';
import {
  Chevron,
  IconTile,
  ListRow,
  RowGroup,
  Segments,
  SelectSheet,
  Sheet,
  SheetContent,
  showWriteError,
  useDisclosure,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import { APPEARANCES, type Settings } from '@/types/settings';

const APPEARANCE_OPTIONS = APPEARANCES.map((appearance) => ({
  value: appearance,
  label: t(`settings.appearances.${appearance}`),
}));

export function PreferenceRows(): ReactNode {
  const app = useApp();
  const settings = useAppState((state) => state.settings);
  const currencySheet = useDisclosure();
  const appearanceSheet = useDisclosure();
  const appearanceName = t(`settings.appearances.${settings.appearance}`);

  function saveSettings(changes: Partial<Settings>): void {
    updateSettings(app, changes).catch(showWriteError);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('settings.defaultCurrency')}
          leading={<IconTile icon={CoinsIcon} />}
          trailing={<Chevron value={settings.defaultCurrency} />}
          trailingLabel={settings.defaultCurrency}
          onPress={currencySheet.onOpen}
        />
        <ListRow
          title={t('settings.appearance')}
          leading={<IconTile icon={MoonIcon} color="category-4" />}
          trailing={<Chevron value={appearanceName} />}
          trailingLabel={appearanceName}
          onPress={appearanceSheet.onOpen}
        />
      </RowGroup>
      <SelectSheet
        {...currencySheet}
        source={CURRENCY_SOURCE}
        value={settings.defaultCurrency}
        onChange={(defaultCurrency) => saveSettings({ defaultCurrency })}
      />
      <Sheet {...appearanceSheet}>
        <SheetContent title={t('settings.appearance')}>
          <Segments
            options={APPEARANCE_OPTIONS}
            value={settings.appearance}
            onChange={(appearance) => saveSettings({ appearance })}
          />
        </SheetContent>
      </Sheet>
    </>
  );
}
