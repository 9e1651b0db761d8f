import ControlPanel from "./ControlPanel";
import "./preview.css";

/** The iframe gives the app a phone-sized window, which also bounds its dialogs and drawer. */
export default function PreviewPage() {
  return (
    <main className="preview">
      <iframe className="preview-phone" title="Phone" src="/" />
      <ControlPanel />
    </main>
  );
}
