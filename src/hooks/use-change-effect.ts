import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onChange` with the previous value after each render in which `value` has changed. */
export function useChangeEffect<Value>(value: Value, onChange: (previous: Value) => unknown): void {
  const previousRef = useRef(value);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = value;
    if (previous !== value) handleChange(previous);
  }, [value]);
}
