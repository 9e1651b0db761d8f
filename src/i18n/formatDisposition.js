import { DUPLICATE_DISPOSITION, FACILITY_DISPOSITIONS, SITE_DISPOSITIONS } from "~/domain/status";

import i18n from "./index";

const DISPOSITION_CODES = [...SITE_DISPOSITIONS, ...FACILITY_DISPOSITIONS, DUPLICATE_DISPOSITION];

/** Returns the label of a disposition code, and any other `text` unchanged. */
export function formatDisposition(text) {
  return DISPOSITION_CODES.includes(text) ? i18n.t(`domain:disposition.${text}`) : text;
}
