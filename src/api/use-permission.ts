import { useCallback, useEffect, useState } from 'react';

import type { PermissionKind, PermissionStatus } from '@/types/services/permissions';

import { useServices } from './app-provider';

type Permission = {
  /** Undefined until the first read completes. */
  status: PermissionStatus | undefined;
  requestAccess: () => Promise<PermissionStatus>;
};

/** Reads the status without prompting, and again on return from the system settings. */
export function usePermission(kind: PermissionKind): Permission {
  const { permissions, appLifecycle } = useServices();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    void permissions.getStatus(kind).then(setStatus);
    return appLifecycle.addListener((isForeground) => {
      if (isForeground) void permissions.getStatus(kind).then(setStatus);
    });
  }, [permissions, appLifecycle, kind]);

  const requestAccess = useCallback(async () => {
    const requestedStatus = await permissions.requestAccess(kind);
    setStatus(requestedStatus);
    return requestedStatus;
  }, [permissions, kind]);

  return { status, requestAccess };
}
