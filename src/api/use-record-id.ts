import { useState } from 'react';

import { useServices } from './app-provider';

/** Returns the id of `record`, or one new id per mount, so that a repeated save adds no duplicate. */
export function useRecordId(record?: { id: string }): string {
  const { createId } = useServices();
  const [recordId] = useState(() => record?.id ?? createId());
  return recordId;
}
