import { router } from 'expo-router';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import InfoIcon from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import {
  Chevron,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
} from '@/components/ui';
import { t } from '@/lib/i18n';

import { BackupCard } from './backup/backup-card';
import { PermissionRows } from './permission-rows';
import { PreferenceRows } from './preference-rows';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenScrollView>
        <BackupCard />
        <RowGroup>
          <ListRow
            title={t('restore.title')}
            subtitle={t('restore.summary')}
            leading={<IconTile icon={ArchiveRestoreIcon} color="category-3" />}
            trailing={<Chevron />}
            onPress={() => router.navigate('/settings/restore')}
          />
          <ListRow
            title={t('calendar.title')}
            subtitle={t('calendar.summary')}
            leading={<IconTile icon={CalendarPlusIcon} color="category-2" />}
            trailing={<Chevron />}
            onPress={() => router.navigate('/settings/calendar')}
          />
        </RowGroup>
        <PreferenceRows />
        <SectionHeader title={t('permissions.title')} />
        <PermissionRows />
        <RowGroup>
          <ListRow
            title={t('about.title')}
            leading={<IconTile icon={InfoIcon} color="category-6" />}
            trailing={<Chevron />}
            onPress={() => router.navigate('/settings/about')}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
