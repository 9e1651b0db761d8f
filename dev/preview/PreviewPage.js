import { useFonts } from "expo-font";

import { FONT_ASSETS, FONT_FAMILIES } from "~/theme/typography";

import ControlPanel from "./ControlPanel";
import "./preview.css";

const FONT_VARIABLES = { "--regular-font": FONT_FAMILIES.regular, "--bold-font": FONT_FAMILIES.bold };

/** The iframe gives the app a phone-sized window, which also bounds its dialogs and drawer. */
export default function PreviewPage() {
  useFonts(FONT_ASSETS);

  return (
    <main className="preview" style={FONT_VARIABLES}>
      <iframe className="preview-phone" title="Phone" src="/" />
      <ControlPanel />
    </main>
  );
}
