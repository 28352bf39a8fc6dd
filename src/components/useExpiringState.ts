import { useEffect, useState } from 'react';

/** State that returns to null `milliseconds` after it was last set. */
export function useExpiringState<Value>(
  milliseconds: number,
): [Value | null, (value: Value) => void] {
  const [entry, setEntry] = useState<{ value: Value } | null>(null);
  useEffect(() => {
    if (!entry) return;
    const timeout = setTimeout(() => setEntry(null), milliseconds);
    return () => clearTimeout(timeout);
  }, [entry, milliseconds]);
  return [entry?.value ?? null, (value) => setEntry({ value })];
}
