import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import Button from "~/components/Button";
import Text from "~/components/Text";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useFacilityWarnings from "~/hooks/useFacilityWarnings";
import { joinParts } from "~/i18n/joinParts";
import { COMPACT_FONT_SCALE } from "~/theme";

const TEXT_PROPS = { variant: "label", align: "center", maxFontSizeMultiplier: COMPACT_FONT_SCALE };

/**
 * `form` is the result of useNotificationForm. Its warnings and preselected belongings are repeated
 * above the button, because the form's own can be outside the viewport.
 */
export default function SendAction({ form: { facilityField, belongingsField, plan }, isSending, onSend }) {
  const { t } = useTranslation("notifyFacility");
  // A footer does not scroll, and a long facility name in enlarged text would fill the screen.
  const isTextEnlarged = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
  const facility = useDirectoryStore((state) =>
    state.facilities.find(({ id }) => id === facilityField.value),
  );
  const warningText = joinParts(
    ...useFacilityWarnings(facility, plan.records).map(({ title }) => title),
    plan.skipped.length > 0 && t("skippedCount", { count: plan.skipped.length }),
  );
  const belongingCount = belongingsField.selectedIds.length;
  if (!facility) return <Button label={t("chooseFacility")} icon="send" disabled />;

  const sendLabel = t("send", { facility: facility.name });
  return (
    <>
      {warningText !== "" && (
        <Text color="warning" numberOfLines={3} {...TEXT_PROPS}>
          {warningText}
        </Text>
      )}
      {belongingCount > 0 && (
        <Text color="muted" {...TEXT_PROPS}>
          {t("withBelongings", { count: belongingCount })}
        </Text>
      )}
      <Button
        label={isTextEnlarged ? t("sendShort") : sendLabel}
        aria-label={sendLabel}
        icon="send"
        disabled={plan.records.length === 0}
        isLoading={isSending}
        onPress={onSend}
      />
    </>
  );
}
