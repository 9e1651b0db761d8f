import { TRAUMA_VITALS } from "~/domain/assessments";
import { VITAL_RANGES } from "~/domain/vitals";
import createFormResolver from "~/hooks/createFormResolver";

import { isVitalTextValid } from "./formValues";

export const assessmentResolver = createFormResolver({ type: "object" }, (values) => {
  const invalidNames = TRAUMA_VITALS.filter((name) => !isVitalTextValid(name, values[name]));
  return Object.fromEntries(
    invalidNames.map((name) => [name, { type: "vitalRange", params: VITAL_RANGES[name] }]),
  );
});
