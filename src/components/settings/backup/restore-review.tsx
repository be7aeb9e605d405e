import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { RestorePlan } from '@/api/backup/prepare-restore';
import {
  Banner,
  Button,
  IconTile,
  ListRow,
  RowGroup,
  ScreenFooter,
  ScreenScrollView,
  SummaryCard,
  Text,
  type TextVariant,
  useConfirmation,
} from '@/components/ui';
import { getUnreadableEventName } from '@/lib/events/event-data';
import { t } from '@/lib/i18n';

import { useTimestampFormatter } from './use-timestamp-formatter';

type ComparisonRowProps = {
  label: string;
  current: string | number;
  restored: string | number;
  variant: TextVariant;
};

const COUNT_NAMES = ['events', 'sales', 'expenses', 'products', 'contacts', 'attachments'] as const;

function ComparisonRow({ label, current, restored, variant }: ComparisonRowProps): ReactNode {
  return (
    <View accessible className="flex-row items-center py-3">
      <Text className="flex-1">{label}</Text>
      <Text variant={variant} color="muted-foreground" isTabular className="w-20 text-right">
        {current}
      </Text>
      <Text variant={variant} color="primary" isTabular className="w-16 text-right">
        {restored}
      </Text>
    </View>
  );
}

function CountComparison({ manifest, currentCounts }: RestorePlan): ReactNode {
  return (
    <RowGroup>
      <ComparisonRow
        variant="caption"
        label=""
        current={t('restore.currentColumn')}
        restored={t('restore.backupColumn')}
      />
      {COUNT_NAMES.map((name) => (
        <ComparisonRow
          key={name}
          variant="body-strong"
          label={t(`restore.counts.${name}`)}
          current={currentCounts[name] ?? 0}
          restored={manifest.counts[name] ?? 0}
        />
      ))}
    </RowGroup>
  );
}

export function RestoreReview({
  plan,
  onConfirm,
}: {
  plan: RestorePlan;
  onConfirm: () => void;
}): ReactNode {
  const { manifest, unreadableEvents } = plan;
  const requestConfirmation = useConfirmation();
  const time = useTimestampFormatter()(manifest.exportedAt);
  const missingCount = manifest.missingAttachments.length;

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('restore.confirm.title'),
      message: t('restore.confirm.message', { time }),
      confirmLabel: t('restore.confirm.action'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <>
      <ScreenScrollView>
        <SummaryCard className="py-1">
          <ListRow
            title={t('restore.verified')}
            subtitle={t('restore.madeAt', { time })}
            leading={<IconTile icon={ShieldCheckIcon} />}
          />
        </SummaryCard>
        {unreadableEvents.length > 0 && (
          <Banner
            icon={TriangleAlertIcon}
            tone="error"
            title={t('restore.unreadableEvents', {
              names: unreadableEvents.map(getUnreadableEventName).join(', '),
            })}
          />
        )}
        {missingCount > 0 && (
          <Banner
            icon={TriangleAlertIcon}
            tone="warning"
            title={t('backup.missingFiles', { count: missingCount })}
          />
        )}
        <CountComparison {...plan} />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('restore.action')} className="flex-1" onPress={confirmRestore} />
      </ScreenFooter>
    </>
  );
}
