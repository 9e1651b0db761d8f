export const INCIDENT_TYPE_ICONS = {
  mci: "ambulance",
  evacuation: "home-export-outline",
  event: "music",
  clinic: "needle",
  other: "map-marker-alert",
};
