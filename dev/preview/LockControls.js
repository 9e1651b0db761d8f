import { useSyncExternalStore } from "react";

import "./lockControls.css";
import { hasPasscode, lockApp, setHasPasscode } from "./lockSettings";

function subscribeToStorage(listener) {
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}

function changePasscode(event) {
  setHasPasscode(event.target.checked);
  // The browser dispatches `storage` only in the other windows.
  window.dispatchEvent(new Event("storage"));
}

export default function LockControls() {
  const isPasscodeSet = useSyncExternalStore(subscribeToStorage, hasPasscode);
  return (
    <section>
      <label className="preview-switch">
        <span>
          <strong>Phone passcode</strong>
          <small>Unlocks the app without a signal.</small>
        </span>
        <input type="checkbox" role="switch" checked={isPasscodeSet} onChange={changePasscode} />
      </label>
      <button type="button" className="preview-lock-button" onClick={lockApp}>
        Lock the app
      </button>
    </section>
  );
}
