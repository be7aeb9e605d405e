import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useController } from 'react-hook-form';

import { useServices } from '@/api/app-provider';
import { findPosition } from '@/api/places/find-position';
import { usePermission } from '@/api/use-permission';
import { RowGroup, SwitchRow } from '@/components/ui';
import type { ContactFormValues } from '@/lib/contacts/contact-form';
import { t } from '@/lib/i18n';
import type { Coordinates } from '@/types/primitives';

/** Hidden when location is denied. The form can be saved while the position is still pending. */
export function LocationTagField(): ReactNode {
  const { location } = useServices();
  const { field } = useController<ContactFormValues, 'position'>({ name: 'position' });
  const { status, requestAccess } = usePermission('location');
  const [lookupState, setLookupState] = useState<'idle' | 'locating' | 'failed'>('idle');
  const isTagged = field.value !== null;

  const applyPosition = useEffectEvent((position: Coordinates | undefined) => {
    field.onChange(position ?? null);
    setLookupState(position ? 'idle' : 'failed');
  });

  useEffect(() => {
    if (lookupState !== 'locating') return undefined;
    let isCancelled = false;
    void findPosition(location).then((position) => {
      if (!isCancelled) applyPosition(position);
    });
    return () => {
      isCancelled = true;
    };
  }, [lookupState, location]);

  async function toggleTag(isOn: boolean): Promise<void> {
    field.onChange(null);
    setLookupState(isOn && (await requestAccess()) === 'granted' ? 'locating' : 'idle');
  }

  if (!isTagged && (status === undefined || status === 'denied')) return null;
  return (
    <RowGroup>
      <SwitchRow
        label={t('people.location.label')}
        hint={t(`people.location.${isTagged ? 'tagged' : lookupState}`)}
        isOn={isTagged || lookupState === 'locating'}
        onChange={toggleTag}
      />
    </RowGroup>
  );
}
