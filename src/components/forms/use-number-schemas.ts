import { useFormatter } from '@/hooks/use-formatter';
import { memoizeByIdentity } from '@/lib/memoize';

import { createNumberSchemas, type NumberSchemas } from './number-schemas';

const getNumberSchemas = memoizeByIdentity(createNumberSchemas);

export function useNumberSchemas(): NumberSchemas {
  return getNumberSchemas(useFormatter());
}
