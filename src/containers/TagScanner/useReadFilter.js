import { useState } from "react";

import { createReadFilter } from "./createReadFilter";

/** Returns `acceptRead(text)` of a read filter that lasts as long as the component. */
export default function useReadFilter({ requiredReadCount, isPaused }) {
  const [acceptRead] = useState(() => createReadFilter(requiredReadCount));
  return (text) => acceptRead({ text, timeMs: performance.now(), isPaused });
}
