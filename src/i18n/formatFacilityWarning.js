import i18n from "./index";

/** Returns the `{title, message}` of one result of getFacilityWarnings. */
export function formatFacilityWarning({ type, capability }, facility) {
  const values = {
    facility: facility.name,
    capability: capability && i18n.t(`notifyFacility:capabilityInSentence.${capability}`),
  };
  return {
    title: i18n.t(`notifyFacility:warning.${type}.title`, values),
    message: i18n.t(`notifyFacility:warning.${type}.message`, values),
  };
}
