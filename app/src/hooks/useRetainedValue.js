import { useState } from 'react';

/** Returns the last non-null `value`, so that a closing sheet keeps its content. */
export function useRetainedValue(value) {
  const [retainedValue, setRetainedValue] = useState(value);
  if (value && value !== retainedValue) setRetainedValue(value);
  return value ?? retainedValue;
}
