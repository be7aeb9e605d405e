import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/api/app-provider';
import {
  Card,
  LanyardBadge,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionHeader,
  Text,
} from '@/components/ui';
import { t } from '@/lib/i18n';

const TOPICS = ['data', 'network'] as const;
const CREDITS = ['airports', 'timeZones', 'currencies', 'fonts', 'icons'] as const;

export function AboutScreen(): ReactNode {
  const { appVersion } = useServices();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScreenScrollView>
        <View className="items-center pb-2">
          <LanyardBadge height={110} />
          <Text variant="headline" className="pt-2">
            {t('about.appName')}
          </Text>
          <Text variant="caption">{t('about.version', { version: appVersion })}</Text>
        </View>
        {TOPICS.map((topic) => (
          <Card key={topic} title={t(`about.${topic}.title`)} className="gap-1.5">
            <Text color="muted-foreground">{t(`about.${topic}.text`)}</Text>
          </Card>
        ))}
        <SectionHeader title={t('about.creditsTitle')} />
        <RowGroup>
          {CREDITS.map((credit) => (
            <ListRow
              key={credit}
              title={t(`about.credits.${credit}.title`)}
              subtitle={t(`about.credits.${credit}.text`)}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
