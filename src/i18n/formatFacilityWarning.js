import { formatCapacityUsage } from "./formatCapacity";
import i18n from "./index";

/** Returns the `{title, message}` of one result of getFacilityWarnings. */
export function formatFacilityWarning({ type, capability, usage }, facility) {
  const values = {
    facility: facility.name,
    capability: capability && i18n.t(`notifyFacility:capabilityInSentence.${capability}`),
    usage: usage && formatCapacityUsage(usage),
  };
  const key = type === "overCapacity" ? "capacity:warning" : `notifyFacility:warning.${type}`;
  return {
    title: i18n.t(`${key}.title`, values),
    message: i18n.t(`${key}.message`, values),
  };
}
