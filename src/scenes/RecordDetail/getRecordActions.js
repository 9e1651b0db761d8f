import { PEOPLE_KINDS } from "~/domain/incidentSummary";
import { canAssess, canNotify, canTakePhoto, getEditableFields, hasRole } from "~/domain/permissions";

// A transport crew has NextStepButton instead.
const STATUS_SCREEN_ROLES = ["responder", "receiver", "supervisor"];

/** Returns the entries of the action bar that `user` may use on `record`. */
export function getRecordActions(user, record, incident) {
  const isHuman = PEOPLE_KINDS.includes(record.kind);
  const params = { recordId: record.id };
  return [
    {
      name: "scan",
      icon: "barcode-scan",
      routeName: "Scanner",
      params: { ...params, mode: isHuman && record.tagNumber ? "licence" : "tag" },
      isAvailable: getEditableFields(user, record).includes("tagNumber"),
    },
    {
      name: "photo",
      icon: "camera-outline",
      routeName: "PhotoCapture",
      params,
      isAvailable: canTakePhoto(user),
    },
    {
      name: "assess",
      icon: "clipboard-pulse-outline",
      routeName: "Assessment",
      params,
      isAvailable: isHuman && canAssess(user, record),
    },
    {
      name: "notify",
      icon: "hospital-building",
      routeName: "NotifyFacility",
      params,
      isAvailable: canNotify(user, record),
    },
    {
      name: "status",
      icon: "ambulance",
      routeName: "RecordStatus",
      params,
      isAvailable: STATUS_SCREEN_ROLES.some((role) => hasRole(user, role)),
      hasReadOnlyView: true,
    },
  ].filter(
    ({ isAvailable, hasReadOnlyView }) => isAvailable && (incident.status === "active" || hasReadOnlyView),
  );
}
