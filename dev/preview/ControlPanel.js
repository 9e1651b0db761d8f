import accounts from "../accounts.json";
import { isAirplaneModeOn, setAirplaneMode } from "./airplaneMode";
import CameraControls from "./CameraControls";
import LockControls from "./LockControls";

// One account per role: the one that is named after it.
const roleAccounts = accounts.filter(({ username, roles }) => roles.includes(username));

export default function ControlPanel() {
  return (
    <aside className="preview-panel">
      <header>
        <h1>Tagtrail preview</h1>
        <p>The phone app, connected to your local server. Open a private window for a second phone.</p>
      </header>

      <section>
        <label className="preview-switch">
          <span>
            <strong>Airplane mode</strong>
            <small>Requests fail and changes wait.</small>
          </span>
          <input
            type="checkbox"
            role="switch"
            defaultChecked={isAirplaneModeOn()}
            onChange={(event) => setAirplaneMode(event.target.checked)}
          />
        </label>
      </section>

      <CameraControls />
      <LockControls />

      <section>
        <table>
          <caption>Demo logins</caption>
          <thead>
            <tr>
              <th>Username</th>
              <th>Password</th>
            </tr>
          </thead>
          <tbody>
            {roleAccounts.map(({ username, password }) => (
              <tr key={username}>
                <td>{username}</td>
                <td>{password}</td>
              </tr>
            ))}
          </tbody>
        </table>
      </section>
    </aside>
  );
}
