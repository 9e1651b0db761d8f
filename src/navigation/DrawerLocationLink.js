import { useTranslation } from "react-i18next";

import useAdapters from "~/hooks/useAdapters";
import useLocationStore from "~/hooks/useLocationStore";

import DrawerLink from "./DrawerLink";

export default function DrawerLocationLink() {
  const { t } = useTranslation("location");
  const { location } = useAdapters();
  const { permission, error, requestPermission } = useLocationStore();
  // The permission is read only for users who create records.
  if (permission === null) return null;

  const isGranted = permission === "granted";
  const status = isGranted && error ? "unavailable" : permission;
  return (
    <DrawerLink
      icon={status === "granted" ? "map-marker-outline" : "map-marker-off-outline"}
      title={t("title")}
      description={t(`status.${status}`)}
      onPress={isGranted || permission === "blocked" ? () => location.openSettings() : requestPermission}
    />
  );
}
