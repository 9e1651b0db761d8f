import { useState } from "react";

import MissingRecordScreen from "~/containers/MissingRecordScreen";
import useRecord from "~/hooks/useRecord";
import { formatRecordTitle } from "~/i18n/formatRecord";

import CameraStep from "./CameraStep";
import ReviewStep from "./ReviewStep";

export default function PhotoCapture({ route }) {
  const record = useRecord(route.params.recordId);
  const [capture, setCapture] = useState(null);
  // The caption is held here so that it survives a retake.
  const [caption, setCaption] = useState("");
  if (!record) return <MissingRecordScreen />;

  const subtitle = formatRecordTitle(record);
  if (capture === null) return <CameraStep subtitle={subtitle} onCapture={setCapture} />;

  return (
    <ReviewStep
      recordId={record.id}
      subtitle={subtitle}
      capture={capture}
      caption={caption}
      onCaptionChange={setCaption}
      onRetake={() => setCapture(null)}
    />
  );
}
