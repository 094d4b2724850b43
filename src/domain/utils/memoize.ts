/** Caches results for ever, so use it only where there are few distinct arguments, such as locales. */
export function memoize<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key) as Value;
  };
}

/** Keeps a result for as long as its argument lives. The argument must never be changed. */
export function memoizeWeakly<Key extends object, Value extends object>(
  make: (key: Key) => Value
): (key: Key) => Value {
  const made = new WeakMap<Key, Value>();
  return (key) => {
    let value = made.get(key);
    if (value === undefined) {
      value = make(key);
      made.set(key, value);
    }
    return value;
  };
}
