import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import useSyncStore from "~/hooks/useSyncStore";
import { formatErrorCode } from "~/i18n/formatErrorCode";
import { findPhotoItem } from "~/sync/handlers/photo";

export default function UploadNotice({ photo: { id, uploadState } }) {
  const { t } = useTranslation("photos");
  const navigation = useNavigation();
  const lastError = useSyncStore((state) => findPhotoItem(state.items, id)?.lastError);
  if (uploadState === "uploaded") return null;

  const title = t(`uploadState.${uploadState}`);
  if (uploadState === "pending") return <Notice tone="warning" icon="cloud-upload-outline" title={title} />;

  return (
    <Notice tone="error" title={title} message={formatErrorCode(lastError, "photo")}>
      <Button
        variant="outlined"
        isCompact
        label={t("viewer.openQueue")}
        onPress={() => navigation.navigate("SyncQueue")}
      />
    </Notice>
  );
}
