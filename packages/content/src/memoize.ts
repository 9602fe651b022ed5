/** Returns a function that calls `compute` on first use and returns the same value afterwards. */
export function memoize<Value extends object>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}
