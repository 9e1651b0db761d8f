import { useTranslation } from "react-i18next";

import LoadingState from "~/components/LoadingState";
import ZoomablePhoto from "~/containers/ZoomablePhoto";
import usePhotoImage from "~/hooks/usePhotoImage";

import UnavailablePhoto from "./UnavailablePhoto";

export default function FullPhoto({ photo }) {
  const { t } = useTranslation("photos", { keyPrefix: "viewer" });
  const { loadState, uri, retryLoad } = usePhotoImage(photo, "file");

  if (loadState === "loading") return <LoadingState label={t("loading")} />;
  if (loadState !== "ready") return <UnavailablePhoto loadState={loadState} onRetry={retryLoad} />;
  return (
    <ZoomablePhoto uri={uri} width={photo.width} height={photo.height} label={photo.caption || t("title")} />
  );
}
