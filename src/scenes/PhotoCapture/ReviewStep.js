import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Row from "~/components/Row";
import TextField from "~/components/TextField";
import RestrictionNotice from "~/containers/RestrictionNotice";
import SaveErrorNotice from "~/containers/SaveErrorNotice";
import Screen from "~/containers/Screen";
import ZoomablePhoto from "~/containers/ZoomablePhoto";
import { MAX_TEXT_LENGTH } from "~/domain/limits";
import useDiscardPrompt from "~/hooks/useDiscardPrompt";
import useRecordsStore from "~/hooks/useRecordsStore";
import useSaveAction from "~/hooks/useSaveAction";
import { toJpegDataUri } from "~/storage/toJpegDataUri";

/** Shows the compressed image, so that the user checks the legibility of what others will see. */
export default function ReviewStep({
  recordId,
  subtitle,
  capture,
  caption,
  restriction,
  onCaptionChange,
  onRetake,
}) {
  const { t } = useTranslation("photos");
  const navigation = useNavigation();
  const addPhoto = useRecordsStore((state) => state.addPhoto);
  const { runSave, isSaving, saveError } = useSaveAction();
  const { discardDialog, skipDiscardPrompt } = useDiscardPrompt(true);
  const { bytes, width, height } = capture.image;
  const uri = useMemo(() => toJpegDataUri(bytes), [bytes]);

  async function savePhoto() {
    // A second tap during the closing transition would save the photo twice.
    if (!navigation.isFocused()) return;
    const isSaved = await runSave(() => addPhoto(recordId, { ...capture, caption }));
    if (!isSaved) return;
    skipDiscardPrompt();
    navigation.goBack();
  }

  const footer = (
    <>
      <SaveErrorNotice error={saveError} />
      <TextField
        label={t("review.caption")}
        value={caption}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
        onChangeText={onCaptionChange}
      />
      {restriction ? (
        <RestrictionNotice restriction={restriction} tone="warning" />
      ) : (
        <Row>
          <Button
            variant="tonal"
            icon="camera-retake-outline"
            label={t("review.retake")}
            disabled={isSaving}
            onPress={onRetake}
          />
          <Button icon="check" label={t("common:save")} isLoading={isSaving} onPress={savePhoto} />
        </Row>
      )}
    </>
  );

  return (
    <Screen title={t("review.title")} subtitle={subtitle} footer={footer}>
      <ZoomablePhoto uri={uri} width={width} height={height} label={t("review.image")} />
      {discardDialog}
    </Screen>
  );
}
