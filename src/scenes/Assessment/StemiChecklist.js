import FindingField from "./FindingField";
import TimeField from "./TimeField";

const ECG_PRESET_MINUTES = [0, 5, 10, 15, 30, 60];

export default function StemiChecklist() {
  return (
    <>
      <FindingField name="stElevation" />
      <TimeField name="ecgTime" presetMinutes={ECG_PRESET_MINUTES} />
    </>
  );
}
