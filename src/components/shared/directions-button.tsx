import NavigationIcon from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui';
import { t } from '@/lib/i18n';
import { type Destination, hasDestination } from '@/lib/links/urls';

import { useLinks } from './use-links';

export function DirectionsButton({ destination }: { destination: Destination }): ReactNode {
  const { openDirections } = useLinks();
  return (
    <Button
      label={t('links.directions')}
      icon={NavigationIcon}
      variant="secondary"
      size="compact"
      isDisabled={!hasDestination(destination)}
      onPress={() => openDirections(destination)}
    />
  );
}
