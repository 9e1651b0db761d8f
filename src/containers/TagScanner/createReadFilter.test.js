import { createReadFilter, OUT_OF_VIEW_TIMEOUT_MS } from "./createReadFilter";

const FRAME_INTERVAL_MS = OUT_OF_VIEW_TIMEOUT_MS / 5;

// Each character of `frames` is one frame: a barcode, "-" for none, or lower case while paused.
test.each([
  ["accepts the third identical read", "AAA", "A"],
  ["restarts the count after a different read", "AABAA", ""],
  ["restarts the count after the timeout", "AA-----A", ""],
  ["accepts a barcode that stays in view once", "AAAAAAAAAAAAAAA", "A"],
  ["keeps a barcode in view across a misread and a short gap", "AAAB--AAA", "A"],
  ["keeps a barcode in view while another is accepted", "AAABBBAAA", "AB"],
  ["accepts a barcode again after it left the view", "AAA-----AAA", "AA"],
  ["accepts nothing while paused", "aaaa", ""],
  ["keeps a barcode in view while paused", "AAAaaaaaaAAA", "A"],
  ["accepts a barcode that appeared during a pause", "aaaA", "A"],
])("%s", (_name, frames, expected) => {
  const acceptRead = createReadFilter(3);

  const acceptedFrames = [...frames].filter((frame, index) => {
    const text = frame.toUpperCase();
    return frame !== "-" && acceptRead({ text, timeMs: index * FRAME_INTERVAL_MS, isPaused: frame !== text });
  });

  expect(acceptedFrames.join("")).toBe(expected);
});
