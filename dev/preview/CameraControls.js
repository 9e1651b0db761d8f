import { getCameraPermission, setCameraPermission } from "./cameraPermission";
import useStoredSetting from "./useStoredSetting";

export default function CameraControls() {
  const [permission, setPermission] = useStoredSetting(getCameraPermission, setCameraPermission);
  return (
    <section>
      <label className="preview-switch">
        <span>
          <strong>Camera permission</strong>
          <small>Applies when the camera next opens.</small>
        </span>
        <select value={permission} onChange={(event) => setPermission(event.target.value)}>
          <option value="granted">Granted</option>
          <option value="undetermined">Not asked</option>
          <option value="denied">Denied</option>
          <option value="blocked">Blocked</option>
        </select>
      </label>
    </section>
  );
}
