import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/lib/i18n';

import { IconButton } from '../button';
import { Text } from '../text';
import { navigateBack } from './navigate-back';

type ContainerProps = { children: ReactNode };

type ScreenHeaderProps = {
  title: string;
  subtitle?: ReactNode;
  action?: ReactNode;
  /** A form closes; any other screen goes back. */
  navigation?: 'back' | 'close';
  onBack?: () => void;
};

/** Keeps its content inside the safe area, and at a readable width on a tablet. */
export function Screen({ children }: ContainerProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ReadableColumn>{children}</ReadableColumn>
    </View>
  );
}

/** A screen whose content shrinks to the space above the keyboard. */
export function KeyboardScreen({ children }: ContainerProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen>{children}</Screen>
    </KeyboardAvoidingView>
  );
}

export function ReadableColumn({ children }: ContainerProps): ReactNode {
  return <View className="w-full max-w-2xl flex-1 self-center">{children}</View>;
}

export function ScreenHeader({
  title,
  subtitle,
  action,
  navigation = 'back',
  onBack = navigateBack,
}: ScreenHeaderProps): ReactNode {
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-2">
      <IconButton
        icon={navigation === 'back' ? ChevronLeftIcon : XIcon}
        label={t(`common.${navigation}`)}
        onPress={onBack}
      />
      <View className="flex-1">
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle}
      </View>
      {action}
    </View>
  );
}

export function ScreenScrollView({
  ref,
  children,
}: ContainerProps & { ref?: Ref<ScrollView> }): ReactNode {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3 px-4 pb-6 pt-1"
    >
      {children}
    </ScrollView>
  );
}

/** A row of actions pinned below the scrolling content. */
export function ScreenFooter({ children }: ContainerProps): ReactNode {
  return <View className="flex-row items-center gap-3 bg-background px-4 py-3">{children}</View>;
}
