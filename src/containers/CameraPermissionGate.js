import useCameraPermission from "~/hooks/useCameraPermission";

import CameraPermissionPrompt from "./CameraPermissionPrompt";
import Screen from "./Screen";

/**
 * Renders `children` if camera access is granted, and otherwise a whole Screen with `title` and `subtitle`.
 * `message` says why the camera is needed. `onEnterManually` adds the manual entry button.
 */
export default function CameraPermissionGate({ title, subtitle, children, ...promptProps }) {
  const { permission, requestPermission } = useCameraPermission();
  if (permission === "granted") return children;

  return (
    <Screen title={title} subtitle={subtitle}>
      {permission !== null && (
        <CameraPermissionPrompt permission={permission} onRequest={requestPermission} {...promptProps} />
      )}
    </Screen>
  );
}
