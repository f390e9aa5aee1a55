interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** `compute` runs once for each key. With a WeakMap as `values`, a value is released with its key. */
export function memoize<Key, Value extends object>(
  compute: (key: Key) => Value,
  values: Cache<Key, NoInfer<Value>> = new Map(),
): (key: Key) => Value {
  return (key) => {
    let value = values.get(key);
    if (!value) {
      value = compute(key);
      values.set(key, value);
    }
    return value;
  };
}
