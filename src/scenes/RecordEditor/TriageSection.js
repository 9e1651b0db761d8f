import TriageSelector from "~/containers/TriageSelector";

import useInput from "./useInput";

export default function TriageSection() {
  const { value, isReadOnly, onChange } = useInput("triage");
  return <TriageSelector value={value} disabled={isReadOnly} onChange={onChange} />;
}
