import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import CalendarXIcon from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useApp, useAppState } from '@/api/app-provider';
import { selectCalendar } from '@/api/calendar/actions';
import type { CalendarAccess } from '@/api/calendar/use-calendar-access';
import { updateSettings } from '@/api/settings/actions';
import { PermissionBanner } from '@/components/shared/permission-banner';
import {
  Banner,
  CheckRow,
  Chevron,
  IconTile,
  LinkButton,
  ListRow,
  LoadingState,
  RowGroup,
  Sheet,
  SheetContent,
  showWriteError,
  useDisclosure,
} from '@/components/ui';
import { t } from '@/lib/i18n';
import { joinDetails } from '@/lib/text';
import type { WritableCalendar } from '@/types/services/calendar';

function CalendarPicker({ calendars }: { calendars: WritableCalendar[] }): ReactNode {
  const app = useApp();
  const sheet = useDisclosure();
  const selectedCalendar = selectCalendar(
    calendars,
    useAppState((state) => state.settings.calendarId)
  );

  function chooseCalendar(calendarId: string): void {
    sheet.onClose();
    updateSettings(app, { calendarId }).catch(showWriteError);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={t('calendar.target')}
          subtitle={joinDetails([selectedCalendar?.title, selectedCalendar?.accountName])}
          leading={<IconTile icon={CalendarIcon} color="category-2" />}
          trailing={<Chevron />}
          onPress={sheet.onOpen}
        />
      </RowGroup>
      <Sheet {...sheet}>
        <SheetContent title={t('calendar.target')}>
          <RowGroup>
            {calendars.map(({ id, title, accountName, color }) => (
              <CheckRow
                key={id}
                role="radio"
                title={title}
                subtitle={accountName}
                isChecked={id === selectedCalendar?.id}
                trailing={
                  <View className="size-3 rounded-full" style={{ backgroundColor: color }} />
                }
                onPress={() => chooseCalendar(id)}
              />
            ))}
          </RowGroup>
        </SheetContent>
      </Sheet>
    </>
  );
}

/** Shows the calendar that receives new entries, or the reason why none can. */
export function CalendarTarget({ access }: { access: CalendarAccess }): ReactNode {
  switch (access.status) {
    case 'loading':
      return <LoadingState label={t('calendar.loading')} />;
    case 'undetermined':
      return (
        <Banner
          icon={CalendarPlusIcon}
          tone="primary"
          title={t('calendar.permissionTitle')}
          message={t('calendar.permissionReason')}
        >
          <LinkButton label={t('calendar.allow')} onPress={access.requestAccess} />
        </Banner>
      );
    case 'denied':
      return <PermissionBanner message={t('calendar.denied')} />;
    case 'failed':
    case 'no_calendar':
      return (
        <Banner
          icon={CalendarXIcon}
          tone="warning"
          title={t(`calendar.${access.status}.title`)}
          message={t(`calendar.${access.status}.message`)}
        />
      );
    case 'ready':
      return <CalendarPicker calendars={access.calendars} />;
  }
}
