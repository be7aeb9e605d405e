import CopyIcon from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';

import { useEventData } from '@/api/events/current-event';
import { useCopySources } from '@/api/events/use-copy-sources';
import { Button } from '@/components/ui';
import type { CopyPart } from '@/lib/events/reusable-records';
import { t } from '@/lib/i18n';

import { openEventScreen } from './routing';

/** Renders nothing unless another event has records of `part`. */
export function CopyFromEventButton({ part }: { part?: CopyPart }): ReactNode {
  const eventId = useEventData().event.id;
  const [source] = useCopySources(part);
  if (!source) return null;
  const screenPath = part ? `copy?sourceId=${source.event.id}` : 'copy';
  return (
    <Button
      icon={CopyIcon}
      variant="secondary"
      label={t('copy.title')}
      onPress={() => openEventScreen(eventId, screenPath)}
    />
  );
}
