import { useFormContext } from "react-hook-form";

import FindingField from "./FindingField";
import { buildPresetTime } from "./formValues";
import TimeField from "./TimeField";
import useClock from "./useClock";

const ECG_PRESET_MINUTES = [0, 5, 10, 15, 30, 60];

export default function StemiChecklist() {
  const { getValues, setValue } = useFormContext();
  const readClock = useClock();

  // "No" gets no default, because a negative result requires the user to state that there was an ECG.
  function setDefaultEcgTime(hasStElevation) {
    if (hasStElevation && getValues("ecgTime") === null) setValue("ecgTime", buildPresetTime(0, readClock()));
  }

  return (
    <>
      <FindingField name="stElevation" onAnswer={setDefaultEcgTime} />
      <TimeField name="ecgTime" presetMinutes={ECG_PRESET_MINUTES} />
    </>
  );
}
