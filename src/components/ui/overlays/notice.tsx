import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import FlashMessage, {
  hideMessage,
  type MessageOptions,
  showMessage,
} from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/lib/i18n';

import { Button, IconButton } from '../button';
import { Icon } from '../icon';
import { Text } from '../text';

type NoticeAction = { label: string; onPress: () => void };
type Notice = MessageOptions & { action?: NoticeAction };

const SUCCESS_DURATION_MS = 1800;
const ERROR_DURATION_MS = 8000;

function presentNotice(notice: Notice): void {
  showMessage(notice);
  AccessibilityInfo.announceForAccessibility(notice.message);
}

export function showNotice(message: string): void {
  presentNotice({ message, type: 'success', duration: SUCCESS_DURATION_MS });
}

export function showErrorNotice(message: string, action?: NoticeAction): void {
  presentNotice({ message, action, type: 'danger', duration: ERROR_DURATION_MS });
}

/** Fits between the header's buttons and lets touches through. */
function SuccessNotice({ message }: Notice): ReactNode {
  return (
    <View className="px-[66px] pointer-events-none">
      <View className="min-h-14 flex-row items-center gap-2.5 rounded-2xl border border-primary/40 bg-surface px-4 py-2">
        <Icon icon={CircleCheckIcon} color="primary" />
        <Text variant="body-strong" className="shrink">
          {message}
        </Text>
      </View>
    </View>
  );
}

function ErrorNotice({ message, action }: Notice): ReactNode {
  return (
    <View
      role="alert"
      className="mx-3 flex-row items-center gap-2 rounded-2xl border border-error/60 bg-surface py-2 pl-3 pr-1"
    >
      <Icon icon={CircleAlertIcon} color="error" />
      <Text variant="caption-strong" className="flex-1">
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" size="compact" />}
      <IconButton icon={XIcon} label={t('common.dismiss')} onPress={hideMessage} />
    </View>
  );
}

function NoticeCard({ message: notice }: { message: Notice }): ReactNode {
  return notice.type === 'danger' ? <ErrorNotice {...notice} /> : <SuccessNotice {...notice} />;
}

export function NoticeHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <FlashMessage
      position={{ top: insets.top + 6 }}
      animated={!isMotionReduced}
      MessageComponent={NoticeCard}
    />
  );
}
