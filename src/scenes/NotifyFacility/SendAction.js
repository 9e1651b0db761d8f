import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Text from "~/components/Text";
import { getFacilityWarnings } from "~/domain/facilityChoice";
import useDirectoryStore from "~/hooks/useDirectoryStore";
import { formatFacilityWarning } from "~/i18n/formatFacilityWarning";
import { joinParts } from "~/i18n/joinParts";
import { useTheme } from "~/theme";

export default function SendAction({ record, facilityId, isSending, onSend }) {
  const { t } = useTranslation("notifyFacility");
  const { tones } = useTheme();
  const facility = useDirectoryStore((state) => state.facilities.find(({ id }) => id === facilityId));
  if (!facility) return <Button label={t("chooseFacility")} icon="send" disabled />;

  // The picker's warnings are outside the viewport when the selected card is the last visible one.
  const warningTitles = getFacilityWarnings(facility, [record]).map(
    (warning) => formatFacilityWarning(warning, facility).title,
  );
  return (
    <>
      {warningTitles.length > 0 && (
        <Text variant="label" color={tones.warning.text} align="center" numberOfLines={2}>
          {joinParts(...warningTitles)}
        </Text>
      )}
      <Button
        label={t("send", { facility: facility.name })}
        icon="send"
        isLoading={isSending}
        onPress={onSend}
      />
    </>
  );
}
