import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Text from "~/components/Text";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import useFacilityWarnings from "~/hooks/useFacilityWarnings";
import { joinParts } from "~/i18n/joinParts";
import { useTheme } from "~/theme";

/**
 * `form` is the result of useNotificationForm. Its warnings and preselected belongings are repeated
 * above the button, because the form's own can be outside the viewport.
 */
export default function SendAction({ form: { facilityField, belongingsField, plan }, isSending, onSend }) {
  const { t } = useTranslation("notifyFacility");
  const { tones } = useTheme();
  const facility = useDirectoryStore((state) =>
    state.facilities.find(({ id }) => id === facilityField.value),
  );
  const warningText = joinParts(
    ...useFacilityWarnings(facility, plan.records).map(({ title }) => title),
    plan.skipped.length > 0 && t("skippedCount", { count: plan.skipped.length }),
  );
  const belongingCount = belongingsField.selectedIds.length;
  if (!facility) return <Button label={t("chooseFacility")} icon="send" disabled />;

  return (
    <>
      {warningText !== "" && (
        <Text variant="label" color={tones.warning.text} align="center" numberOfLines={2}>
          {warningText}
        </Text>
      )}
      {belongingCount > 0 && (
        <Text variant="label" color="muted" align="center">
          {t("withBelongings", { count: belongingCount })}
        </Text>
      )}
      <Button
        label={t("send", { facility: facility.name })}
        icon="send"
        disabled={plan.records.length === 0}
        isLoading={isSending}
        onPress={onSend}
      />
    </>
  );
}
