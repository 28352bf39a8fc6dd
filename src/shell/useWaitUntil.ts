import { useCallback, useEffect, useRef, useState } from 'react';

/** Returns a function that resolves after the next render in which `condition` is true. */
export function useWaitUntil(condition: boolean): () => Promise<void> {
  const resolversRef = useRef<(() => void)[]>([]);
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    if (condition) resolversRef.current.splice(0).forEach((resolve) => resolve());
  }, [condition, requestCount]);

  return useCallback(() => {
    setRequestCount((count) => count + 1);
    return new Promise((resolve) => resolversRef.current.push(resolve));
  }, []);
}
