import ClockIcon from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useEventData } from '@/api/events/current-event';
import { useTimeFormat } from '@/api/use-formats';
import { useToday } from '@/api/use-now';
import { Icon, Text } from '@/components/ui';
import { t } from '@/lib/i18n';
import { getDatePart } from '@/lib/time/local-time';
import { toLocalDateTime } from '@/lib/time/zoned-time';
import type { Contact } from '@/types/contact';

export function MetAtLabel({ person }: { person: Contact }): ReactNode {
  const { timeZone } = useEventData().event;
  const time = useTimeFormat();
  const today = useToday(timeZone);
  if (person.metAt === undefined) return null;

  const metAt = toLocalDateTime(Date.parse(person.metAt), timeZone);
  const day =
    getDatePart(metAt) === today ? t('common.today') : time.formatDate(metAt, 'weekdayMonthDay');
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon
        icon={person.lat === undefined ? ClockIcon : MapPinIcon}
        color="muted-foreground"
        size={14}
      />
      <Text variant="caption">{`${day}, ${time.formatTime(metAt)}`}</Text>
    </View>
  );
}
