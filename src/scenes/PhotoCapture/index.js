import { useState } from "react";
import { useTranslation } from "react-i18next";

import MissingRecordScreen from "~/containers/MissingRecordScreen";
import RecordMessageScreen from "~/containers/RecordMessageScreen";
import { canTakePhoto } from "~/domain/permissions";
import useFormRecord from "~/hooks/useFormRecord";
import { formatRecordTitle } from "~/i18n/formatRecord";

import CameraStep from "./CameraStep";
import ReviewStep from "./ReviewStep";

export default function PhotoCapture({ route }) {
  const { t } = useTranslation("photos");
  const { record, restriction } = useFormRecord(route.params.recordId, canTakePhoto);
  const [capture, setCapture] = useState(null);
  // The caption is held here so that it survives a retake.
  const [caption, setCaption] = useState("");
  if (!record) return <MissingRecordScreen />;

  if (restriction && capture === null) {
    return (
      <RecordMessageScreen
        record={record}
        screenTitle={t("capture.title")}
        icon="camera-off-outline"
        title={t(`recordEditor:restriction.${restriction}.title`)}
        message={t("capture.unavailable")}
      />
    );
  }

  const subtitle = formatRecordTitle(record);
  if (capture === null) return <CameraStep subtitle={subtitle} onCapture={setCapture} />;

  return (
    <ReviewStep
      recordId={record.id}
      subtitle={subtitle}
      capture={capture}
      caption={caption}
      restriction={restriction}
      onCaptionChange={setCaption}
      onRetake={() => setCapture(null)}
    />
  );
}
