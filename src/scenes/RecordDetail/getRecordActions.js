import { canAssess, canTakePhoto, getEditableFields } from "~/domain/permissions";

const HUMAN_KINDS = ["person", "patient"];

/** Returns the entries of the action bar that `user` may use on `record`. */
export function getRecordActions(user, record) {
  const isHuman = HUMAN_KINDS.includes(record.kind);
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
  ].filter(({ isAvailable }) => isAvailable);
}
