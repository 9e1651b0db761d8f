import { TRAUMA_INJURIES } from "~/domain/assessments";

import FindingField from "./FindingField";
import VitalsFields from "./VitalsFields";

export default function TraumaChecklist({ vitalsTime }) {
  return (
    <>
      <VitalsFields vitalsTime={vitalsTime} />
      {TRAUMA_INJURIES.map((name) => (
        <FindingField key={name} name={name} />
      ))}
    </>
  );
}
