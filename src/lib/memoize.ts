/** Caches `compute` per argument identity. Arguments must be immutable. */
export function memoizeByIdentity<Argument extends object, Result extends object>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = cache.get(argument);
    if (!result) {
      result = compute(argument);
      cache.set(argument, result);
    }
    return result;
  };
}

/** Caches `compute` per argument value, for as long as the returned function lives. */
export function memoizeByValue<Argument extends string | number, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new Map<Argument, Result>();
  return (argument) => {
    let result = cache.get(argument);
    if (result === undefined) cache.set(argument, (result = compute(argument)));
    return result;
  };
}
