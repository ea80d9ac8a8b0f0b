import { useEffect, useState } from "react";

/** Debounces `value` by `delayMs`. A change back to `initialValue` applies without the delay. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs: number,
  initialValue: Value,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), value === initialValue ? 0 : delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs, initialValue]);
  return debouncedValue;
}
