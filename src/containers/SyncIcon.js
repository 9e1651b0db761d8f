import { useTranslation } from "react-i18next";

import Icon from "~/components/Icon";

const ICON_PROPS = {
  synced: { name: "cloud-check-outline", color: "muted" },
  queued: { name: "cloud-upload-outline", color: "warning" },
  conflict: { name: "alert-circle", color: "error" },
  local: { name: "cloud-alert", color: "error" },
};

export default function SyncIcon({ syncState }) {
  const { t } = useTranslation("syncQueue");
  return <Icon size={22} label={t(`syncState.${syncState}`)} {...ICON_PROPS[syncState]} />;
}
