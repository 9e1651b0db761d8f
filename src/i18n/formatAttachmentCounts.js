import i18n from "./index";
import { joinParts } from "./joinParts";

/** Returns text such as "2 photos · 1 assessment", or "" if the record has neither. */
export function formatAttachmentCounts({ photos, assessments }) {
  return joinParts(
    photos.length > 0 && i18n.t("resolveDuplicate:photoCount", { count: photos.length }),
    assessments.length > 0 && i18n.t("resolveDuplicate:assessmentCount", { count: assessments.length }),
  );
}
