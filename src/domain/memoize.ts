/** Caches `compute` by its argument. Beyond `maxEntryCount` entries, the oldest is evicted. */
export function memoize<Key, Value extends NonNullable<unknown>>(
  compute: (key: Key) => Value,
  maxEntryCount: number,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();

  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;

    if (cache.size >= maxEntryCount) {
      const [oldestKey] = cache.keys();
      cache.delete(oldestKey);
    }
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
