import { useEffect, useImperativeHandle } from "react";

const DEFAULT_PICTURE = { uri: "data:image/jpeg;base64,/9j/2Q==", width: 4000, height: 3000 };

/** `promptResult` is the permission state after the system prompt. */
export function createFakeCamera({
  permission = "granted",
  promptResult = "granted",
  picture = DEFAULT_PICTURE,
} = {}) {
  const camera = {
    permission,
    settingsOpenCount: 0,
    /** The props of the mounted Viewfinder, or null while the camera is released. */
    viewfinderProps: null,

    getPermission: async () => camera.permission,
    async requestPermission() {
      camera.permission = promptResult;
      return promptResult;
    },
    async openSettings() {
      camera.settingsOpenCount += 1;
    },
    Viewfinder,

    /** Reports `text` as `readCount` consecutive camera frames would. */
    showBarcode(text, readCount = 3) {
      for (let index = 0; index < readCount; index += 1) camera.viewfinderProps.onScan(text);
    },
  };

  function registerViewfinder(props) {
    camera.viewfinderProps = props;
    return () => {
      camera.viewfinderProps = null;
    };
  }

  function Viewfinder({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePicture: async () => picture }));
    useEffect(() => registerViewfinder(props));
    return null;
  }

  return camera;
}
