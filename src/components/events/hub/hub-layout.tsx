import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import PencilIcon from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEventData } from '@/api/events/current-event';
import { useNowMs } from '@/api/use-now';
import { openEventScreen } from '@/components/shared/routing';
import { useEventDates } from '@/components/shared/use-event-dates';
import { Badge, IconButton, ScreenHeader, Text } from '@/components/ui';
import { formatCountdown, getEventStatus } from '@/lib/events/status';
import { t } from '@/lib/i18n';

import { HubTabBar } from './hub-tab-bar';

const STATUS_TONES = { live: 'solid', upcoming: 'primary', past: 'neutral' } as const;

function HubHeader(): ReactNode {
  const { event } = useEventData();
  const dates = useEventDates(event);
  const nowMs = useNowMs();
  return (
    <ScreenHeader
      title={event.name}
      onBack={() => router.dismissTo('/')}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="caption">{dates}</Text>
          <Badge
            label={formatCountdown(event, nowMs)}
            tone={STATUS_TONES[getEventStatus(event, nowMs)]}
          />
        </View>
      }
      action={
        <IconButton
          icon={PencilIcon}
          label={t('events.form.editTitle')}
          onPress={() => openEventScreen(event.id, 'edit')}
        />
      }
    />
  );
}

export function HubLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <HubHeader />
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <HubTabBar {...props} />}
      />
    </View>
  );
}
