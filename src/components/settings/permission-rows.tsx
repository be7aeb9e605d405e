import type { LucideIcon } from 'lucide-react-native';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CameraIcon from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { useServices } from '@/api/app-provider';
import { usePermission } from '@/api/use-permission';
import { Badge, Icon, LinkButton, ListRow, RowGroup } from '@/components/ui';
import { t } from '@/lib/i18n';
import type { PermissionKind } from '@/types/services/permissions';

function PermissionStatus({ kind }: { kind: PermissionKind }): ReactNode {
  const { permissions } = useServices();
  const { status } = usePermission(kind);
  if (status === undefined) return null;
  if (status === 'denied')
    return (
      <LinkButton
        label={t('permissions.allowInSettings')}
        className="max-w-[55%]"
        onPress={permissions.openSettings}
      />
    );
  return (
    <Badge label={t(`permissions.${status}`)} tone={status === 'granted' ? 'primary' : 'neutral'} />
  );
}

function PermissionRow({
  kind,
  icon,
}: {
  kind: PermissionKind | 'photos';
  icon: LucideIcon;
}): ReactNode {
  return (
    <ListRow
      title={t(`permissions.kinds.${kind}`)}
      leading={<Icon icon={icon} color="muted-foreground" />}
      action={
        kind === 'photos' ? (
          <Badge label={t('permissions.pickedOnly')} tone="primary" />
        ) : (
          <PermissionStatus kind={kind} />
        )
      }
    />
  );
}

export function PermissionRows(): ReactNode {
  return (
    <RowGroup>
      <PermissionRow kind="camera" icon={CameraIcon} />
      <PermissionRow kind="photos" icon={ImageIcon} />
      <PermissionRow kind="location" icon={MapPinIcon} />
      <PermissionRow kind="calendar" icon={CalendarIcon} />
    </RowGroup>
  );
}
