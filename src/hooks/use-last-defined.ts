import { useState } from 'react';

function createValueCache<Value>() {
  let cached: Value | undefined;
  return (value: Value | undefined) => (cached = value ?? cached);
}

/** Returns `value`, or the last one that was defined, so that a preview stays while a field is retyped. */
export function useLastDefined<Value>(value: Value | undefined): Value | undefined {
  const [updateCache] = useState(createValueCache<Value>);
  return updateCache(value);
}
