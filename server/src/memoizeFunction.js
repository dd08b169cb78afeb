/** Caches `convertValue` by its one argument. */
export function memoizeFunction(convertValue) {
  const resultsByValue = new Map();
  return (value) => {
    if (!resultsByValue.has(value)) resultsByValue.set(value, convertValue(value));
    return resultsByValue.get(value);
  };
}
