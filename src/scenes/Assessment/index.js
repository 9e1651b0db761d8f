import MissingRecordScreen from "~/containers/MissingRecordScreen";
import { canAssess, canNotify } from "~/domain/permissions";
import useFormRecord from "~/hooks/useFormRecord";
import useUser from "~/hooks/useUser";

import AssessmentForm from "./AssessmentForm";

export default function Assessment({ route }) {
  const { recordId, type = "stemi" } = route.params;
  const user = useUser();
  const { record, restriction } = useFormRecord(recordId, canAssess);
  if (!record) return <MissingRecordScreen />;

  return (
    <AssessmentForm
      record={record}
      initialType={type}
      isNotifiable={canNotify(user, record)}
      restriction={restriction}
    />
  );
}
