import { useState } from 'react';

import { useRuntime } from '@/context/runtime';

/** Returns `existingId`, or an id generated at mount so that repeated saves write one record. */
export function useRecordId(existingId?: string): string {
  const [generatedId] = useState(useRuntime().generateId);
  return existingId ?? generatedId;
}
