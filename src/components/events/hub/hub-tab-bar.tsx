import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ClipboardListIcon from 'lucide-react-native/icons/clipboard-list';
import FlagIcon from 'lucide-react-native/icons/flag';
import PlaneIcon from 'lucide-react-native/icons/plane';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { t } from '@/lib/i18n';

const TABS = [
  { routeName: 'plan', label: t('hub.plan'), icon: ClipboardListIcon },
  { routeName: 'travel', label: t('hub.travel'), icon: PlaneIcon },
  { routeName: 'showtime', label: t('hub.showtime'), icon: StoreIcon },
  { routeName: 'wrap-up', label: t('hub.wrapUp'), icon: FlagIcon },
];

export function HubTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === activeRouteName;
        const color = isSelected ? 'primary' : 'muted-foreground';
        return (
          <Touchable
            key={routeName}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            className="flex-1 items-center gap-1 py-2"
          >
            <Icon icon={icon} color={color} size={24} />
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
