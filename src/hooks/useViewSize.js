import { useState } from "react";

/** Returns [size, onLayout]. size is { width, height }, or null before the first layout. */
export function useViewSize() {
  const [size, setSize] = useState(null);

  function handleLayout(event) {
    const { width, height } = event.nativeEvent.layout;
    // A screen behind the lock screen or another route reports a width of 0.
    if (width > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}
