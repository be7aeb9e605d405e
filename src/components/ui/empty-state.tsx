import type { LucideIcon } from 'lucide-react-native';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { t } from '@/lib/i18n';

import { Icon } from './icon';
import { Text } from './text';
import type { ColorToken } from './theme/palette';
import { usePalette, useTint } from './theme/theme';

type EmptyStateProps = {
  title: string;
  message: string;
  icon?: LucideIcon;
  color?: ColorToken;
  illustration?: ReactNode;
  /** The actions. */
  children?: ReactNode;
};

/** Fills its parent. It serves empty, error and permission states. */
export function EmptyState({
  title,
  message,
  icon,
  color = 'primary',
  illustration,
  children,
}: EmptyStateProps): ReactNode {
  const backgroundColor = useTint(color);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center px-6 py-4 narrow:py-1"
    >
      <View className="grow-[2]" />
      {illustration !== undefined && <View className="pb-5">{illustration}</View>}
      {icon && (
        <View
          className="mb-5 size-[72px] items-center justify-center rounded-3xl narrow:mb-2 narrow:size-12 narrow:rounded-xl"
          style={{ backgroundColor }}
        >
          <Icon icon={icon} color={color} size={32} />
        </View>
      )}
      <View className="w-full max-w-80 gap-2">
        <Text variant="title" role="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted-foreground" className="pb-4 text-center">
          {message}
        </Text>
        {children}
      </View>
      <View className="grow-[3]" />
    </ScrollView>
  );
}

export function NoResultsState({ query }: { query: string }): ReactNode {
  return (
    <View aria-live="polite" className="items-center gap-2 px-6 py-8">
      <Icon icon={SearchXIcon} color="muted-foreground" size={28} />
      <Text variant="heading" className="text-center">
        {t('common.noResults', { query: query.trim() })}
      </Text>
      <Text variant="caption" className="text-center">
        {t('common.noResultsHint')}
      </Text>
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-live="polite" className="flex-row items-center justify-center gap-3 py-6">
      <ActivityIndicator color={palette.primary} />
      <Text color="muted-foreground">{label}</Text>
    </View>
  );
}
