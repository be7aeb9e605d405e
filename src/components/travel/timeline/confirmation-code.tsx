import CopyIcon from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLinks } from '@/components/shared/use-links';
import { Icon, Text, Touchable } from '@/components/ui';
import { t } from '@/lib/i18n';

export function ConfirmationCode({ code }: { code: string }): ReactNode {
  const { copyText } = useLinks();
  return (
    <Touchable
      label={t('travel.copyConfirmation', { code })}
      onPress={() => copyText(code)}
      className="min-h-11 shrink justify-center"
    >
      <Text variant="caption">{t('travel.confirmation')}</Text>
      <View className="flex-row items-center gap-1.5">
        <Text variant="body-strong" className="shrink">
          {code}
        </Text>
        <Icon icon={CopyIcon} color="muted-foreground" size={14} />
      </View>
    </Touchable>
  );
}
