/** Returns the value for `key`, which an earlier step must have put in `map`. */
export function getRequired<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`map has no value for key ${JSON.stringify(key)}`);
  return value;
}
