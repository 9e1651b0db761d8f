import { STROKE_SIGNS } from "~/domain/assessments";

import FindingField from "./FindingField";
import TimeField from "./TimeField";

const SCORES_BY_OPTION = { normal: 0, abnormal: 1 };
const ONSET_PRESET_MINUTES = [0, 30, 60, 120, 240, 360];

export default function StrokeChecklist() {
  return (
    <>
      {STROKE_SIGNS.map((name) => (
        <FindingField key={name} name={name} valuesByOption={SCORES_BY_OPTION} />
      ))}
      <TimeField name="onsetTime" presetMinutes={ONSET_PRESET_MINUTES} canBeUnknown />
    </>
  );
}
