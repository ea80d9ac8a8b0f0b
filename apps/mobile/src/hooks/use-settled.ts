import { useEffect, useState } from "react";

/** The last value that stayed unchanged for `delayMs`. */
export function useSettled<Value>(value: Value, delayMs: number, initial: Value): Value {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), value === initial ? 0 : delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs, initial]);
  return settled;
}
