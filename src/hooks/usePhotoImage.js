import { useEffect, useState } from "react";

import { NetworkError } from "~/network/errors";
import { PhotoMissingError } from "~/storage/photoFiles";
import { toJpegDataUri } from "~/storage/toJpegDataUri";

import useRecordsStore from "./useRecordsStore";

const OFFLINE_RETRY_DELAY_MS = 5_000;
const LOADING_IMAGE = { loadState: "loading", uri: null };

/**
 * Loads the `variant` of one photo; the calling component is keyed by the photo's id. `loadState` is
 * loading, ready, offline, missing or failed.
 */
export default function usePhotoImage({ id: photoId, recordId }, variant) {
  const loadImage = useRecordsStore((state) => state.loadImage);
  const [image, setImage] = useState(LOADING_IMAGE);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadImage({ recordId, photoId, variant })
      .then(
        (bytes) => ({ loadState: "ready", uri: toJpegDataUri(bytes) }),
        (error) => ({ loadState: getFailureState(error), uri: null }),
      )
      .then((result) => isCurrent && setImage(result));
    return () => {
      isCurrent = false;
    };
  }, [loadImage, recordId, photoId, variant, attemptCount]);

  useEffect(() => {
    if (image.loadState !== "offline") return;
    const timer = setTimeout(() => setAttemptCount((count) => count + 1), OFFLINE_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [image]);

  function retryLoad() {
    setImage(LOADING_IMAGE);
    setAttemptCount((count) => count + 1);
  }

  return { ...image, retryLoad };
}

function getFailureState(error) {
  if (error instanceof PhotoMissingError) return "missing";
  return error instanceof NetworkError ? "offline" : "failed";
}
