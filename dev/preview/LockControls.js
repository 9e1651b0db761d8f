import { hasPasscode, lockApp, setHasPasscode } from "./lockSettings";
import useStoredSetting from "./useStoredSetting";

export default function LockControls() {
  const [isPasscodeSet, setIsPasscodeSet] = useStoredSetting(hasPasscode, setHasPasscode);
  return (
    <section>
      <label className="preview-switch">
        <span>
          <strong>Phone passcode</strong>
          <small>Unlocks the app without a signal.</small>
        </span>
        <input
          type="checkbox"
          role="switch"
          checked={isPasscodeSet}
          onChange={(event) => setIsPasscodeSet(event.target.checked)}
        />
      </label>
      <button type="button" className="preview-lock-button" onClick={lockApp}>
        Lock the app
      </button>
    </section>
  );
}
