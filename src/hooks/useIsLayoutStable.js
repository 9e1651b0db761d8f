import { useEffect, useState } from "react";

// A tap that lands within this delay of a layout shift was aimed at the previous layout, and so possibly
// at another patient.
const LAYOUT_SHIFT_DELAY_MS = 700;

/**
 * `isLayoutStable` is false for LAYOUT_SHIFT_DELAY_MS after the ids of `items` change, or the size of the
 * scroll view that takes `scrollViewProps`.
 */
export default function useIsLayoutStable(items) {
  // A banner above the list changes `viewportHeight`; a card that grows changes `contentHeight`.
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const layoutKey = [viewportHeight, contentHeight, ...items.map(({ id }) => id)].join();
  const [snapshot, setSnapshot] = useState({ layoutKey, isStable: true });
  if (snapshot.layoutKey !== layoutKey) setSnapshot({ layoutKey, isStable: false });

  useEffect(() => {
    if (snapshot.isStable) return undefined;
    const timeoutId = setTimeout(() => setSnapshot({ ...snapshot, isStable: true }), LAYOUT_SHIFT_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [snapshot]);

  return {
    isLayoutStable: snapshot.isStable,
    scrollViewProps: {
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
