import useSyncStore from "~/hooks/useSyncStore";

/** Returns a function that reads the server's time in milliseconds. useCurrentTime can be one tick behind. */
export default function useClock() {
  const clockOffsetMs = useSyncStore((state) => state.clockOffsetMs);
  return () => Date.now() + clockOffsetMs;
}
