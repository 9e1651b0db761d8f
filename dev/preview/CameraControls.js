import { useEffect, useState } from "react";

import { getCameraPermission, setCameraPermission } from "./cameraPermission";

export default function CameraControls() {
  const [permission, setPermission] = useState(getCameraPermission);

  useEffect(() => {
    const readPermission = () => setPermission(getCameraPermission());
    window.addEventListener("storage", readPermission);
    return () => window.removeEventListener("storage", readPermission);
  }, []);

  function handleChange({ target }) {
    setCameraPermission(target.value);
    setPermission(target.value);
  }

  return (
    <section>
      <label className="preview-switch">
        <span>
          <strong>Camera permission</strong>
          <small>Applies when the camera next opens.</small>
        </span>
        <select value={permission} onChange={handleChange}>
          <option value="granted">Granted</option>
          <option value="undetermined">Not asked</option>
          <option value="denied">Denied</option>
          <option value="blocked">Blocked</option>
        </select>
      </label>
    </section>
  );
}
