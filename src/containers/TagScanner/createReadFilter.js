// Longer than a refocus, and than expo-camera's 500 ms throttle of identical events.
export const OUT_OF_VIEW_TIMEOUT_MS = 2_000;

/**
 * Returns `acceptRead({text, timeMs, isPaused})`, which is true once each time that a barcode comes into
 * view, after `requiredReadCount` consecutive identical reads. A paused read only keeps a barcode in view.
 */
export function createReadFilter(requiredReadCount) {
  const lastReadMsByAcceptedText = new Map();
  let candidate = null;

  return function acceptRead({ text, timeMs, isPaused }) {
    const isRecent = (readMs) => timeMs - readMs < OUT_OF_VIEW_TIMEOUT_MS;
    for (const [acceptedText, lastReadMs] of lastReadMsByAcceptedText) {
      if (!isRecent(lastReadMs)) lastReadMsByAcceptedText.delete(acceptedText);
    }

    const isRepeat = candidate?.text === text && isRecent(candidate.timeMs);
    candidate = { text, timeMs, readCount: isRepeat ? candidate.readCount + 1 : 1 };

    const isStillInView = lastReadMsByAcceptedText.has(text);
    const isAccepted = !isStillInView && !isPaused && candidate.readCount >= requiredReadCount;
    if (isStillInView || isAccepted) lastReadMsByAcceptedText.set(text, timeMs);
    return isAccepted;
  };
}
