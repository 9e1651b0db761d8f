import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import CameraPermissionGate from "~/containers/CameraPermissionGate";
import CameraViewfinder from "~/containers/CameraViewfinder";
import Screen from "~/containers/Screen";
import { getPhotoEncodings } from "~/domain/photos";
import useAdapters from "~/hooks/useAdapters";
import useSaveAction from "~/hooks/useSaveAction";
import useTorch from "~/hooks/useTorch";

/** Calls `onCapture({image, thumbnail})` with the compressed photo, which exists only in memory. */
export default function CameraStep({ subtitle, onCapture }) {
  const { t } = useTranslation("photos", { keyPrefix: "capture" });
  const { imageCompression } = useAdapters();
  const { runSave, isSaving, saveError } = useSaveAction();
  const viewfinderRef = useRef(null);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { isTorchOn, torchAction } = useTorch();

  async function capturePhoto() {
    const picture = await viewfinderRef.current.takePicture();
    const [image, thumbnail] = await imageCompression.compressPicture(picture, getPhotoEncodings(picture));
    onCapture({ image, thumbnail });
  }

  const footer = (
    <>
      {saveError && <Notice tone="error" title={t("failed.title")} message={t("failed.message")} />}
      <Button
        icon="camera"
        label={t("take")}
        isLoading={isSaving}
        disabled={hasCameraFailed}
        onPress={() => runSave(capturePhoto)}
      />
    </>
  );

  return (
    <CameraPermissionGate title={t("title")} subtitle={subtitle} message={t("permission")}>
      <Screen title={t("title")} subtitle={subtitle} headerActions={[torchAction]} footer={footer}>
        <CameraViewfinder
          ref={viewfinderRef}
          mode="photo"
          isTorchOn={isTorchOn}
          onFailureChange={setHasCameraFailed}
          style={styles.viewfinder}
        />
      </Screen>
    </CameraPermissionGate>
  );
}

const styles = StyleSheet.create({ viewfinder: { flex: 1, backgroundColor: "black" } });
