import { useNavigation } from "@react-navigation/native";

import { canCreateRecord, getEditableFields } from "~/domain/permissions";
import { getFieldsForKind } from "~/domain/recordFields";
import useOpenIncident from "~/hooks/useOpenIncident";
import useRecord from "~/hooks/useRecord";
import useUser from "~/hooks/useUser";

/** Resolves what a scan applies to: the editor's unsaved `draftFields`, an editable `record`, or neither. */
export default function useScanTarget({ recordId, draftFields }) {
  const navigation = useNavigation();
  const user = useUser();
  const incident = useOpenIncident();
  const routeRecord = useRecord(recordId);

  const isIncidentActive = incident?.status === "active";
  const canCreate = isIncidentActive && canCreateRecord(user);
  const canEdit =
    isIncidentActive && routeRecord && getEditableFields(user, routeRecord).includes("tagNumber");
  const record = canEdit ? routeRecord : undefined;
  const currentFields = draftFields ?? record;

  /** The editor puts `scan.fields` into its form, and stores nothing until the user saves. */
  function openEditor(scan) {
    if (!navigation.isFocused()) return;
    if (draftFields) {
      navigation.popTo("RecordEditor", { scan }, { merge: true });
    } else {
      navigation.replace("RecordEditor", { recordId: record?.id, scan });
    }
  }

  const modes = canCreate ? getModes(currentFields) : ["tag"];
  return { incident, record, draftFields, currentFields, canCreate, modes, openEditor };
}

function getModes(currentFields) {
  if (!currentFields) return ["tag", "licence", "rapid"];
  return getFieldsForKind(currentFields.kind).includes("dob") ? ["tag", "licence"] : ["tag"];
}
