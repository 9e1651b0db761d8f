export const STATUS_ICONS = {
  registered: "clipboard-text-outline",
  awaiting_transport: "timer-sand",
  in_transport: "ambulance",
  arrived: "map-marker-check",
  received: "hospital-building",
  discharged: "check-circle-outline",
};
