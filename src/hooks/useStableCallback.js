import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function with a constant identity that calls the latest `callback`, for memoized children. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...parameters) => callbackRef.current(...parameters), []);
}
