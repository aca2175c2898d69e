/** Makes each key's value once and keeps it for good, so it suits keys that are few. */
export function remembered<Key, Rest extends unknown[], Value>(
  make: (key: Key, ...rest: Rest) => Value,
): typeof make {
  const made = new Map<Key, Value>();
  return (key, ...rest) => {
    const value = made.get(key) ?? make(key, ...rest);
    made.set(key, value);
    return value;
  };
}
