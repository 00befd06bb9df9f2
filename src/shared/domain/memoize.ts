/** Caches `create` by its arguments, without eviction. Meant for costly `Intl` formatters. */
export function memoize<Parameters extends (string | number)[], Result>(
  create: (...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  const cache = new Map<string, Result>();
  return (...parameters) => {
    const key = parameters.join('|');
    const result = cache.get(key) ?? create(...parameters);
    cache.set(key, result);
    return result;
  };
}
