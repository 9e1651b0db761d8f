import { useEffect, useState } from "react";

import useAdapters from "./useAdapters";

/** `permission` is null until it is read. It is read again on resume, since the settings app can change it. */
export default function useCameraPermission() {
  const { appState, camera } = useAdapters();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = () => camera.getPermission().then(setPermission);
    readPermission();
    return appState.subscribe((state) => {
      if (state === "active") readPermission();
    });
  }, [appState, camera]);

  return { permission, requestPermission: () => camera.requestPermission().then(setPermission) };
}
